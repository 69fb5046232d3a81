import { useState, type ReactElement } from "react";
import { Keyboard } from "react-native";

import { useLeaseId, useUserServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";

import { CameraModal } from "./CameraModal";

interface PhotoPicker {
  openCamera: () => void;
  openLibrary: () => void;
  isSaving: boolean;
  /** The caller must render it. Null while the camera is closed. */
  cameraModal: ReactElement | null;
}

/** `onPick` receives the `mediaId` of the stored photo, for the caller to put in a mutation. */
export function usePhotoPicker(onPick: (mediaId: string) => void): PhotoPicker {
  const { adapters, addPhoto } = useUserServices();
  const leaseId = useLeaseId();
  const showToast = useToast();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [isSaving, setIsSaving] = useState(false);

  async function savePhoto(sourceUri: string): Promise<void> {
    setIsSaving(true);
    try {
      onPick(await addPhoto(leaseId, sourceUri));
      setIsCameraOpen(false);
    } catch {
      showToast({
        message:
          "This phone couldn't save that photo. Free up some space or try another.",
        tone: "danger",
      });
    }
    setIsSaving(false);
  }

  async function openLibrary(): Promise<void> {
    try {
      const sourceUri = await adapters.photos.pickFromLibrary();
      if (sourceUri !== null) await savePhoto(sourceUri);
    } catch {
      showToast({
        message:
          "That photo wouldn't open. One kept in the cloud needs signal.",
        tone: "danger",
      });
    }
  }

  function openCamera(): void {
    Keyboard.dismiss();
    setIsCameraOpen(true);
  }

  return {
    openCamera,
    openLibrary,
    isSaving,
    cameraModal: isCameraOpen ? (
      <CameraModal
        isSaving={isSaving}
        onConfirm={savePhoto}
        onOpenLibrary={openLibrary}
        onClose={() => setIsCameraOpen(false)}
      />
    ) : null,
  };
}
