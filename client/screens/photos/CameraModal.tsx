import { useEffect, useState, type ReactElement } from "react";

import { useAdapters } from "@/hooks/use-services";

import { CameraCapture } from "./CameraCapture";
import { CameraReview } from "./CameraReview";
import { CameraUnavailable } from "./CameraUnavailable";
import { PhotoModal } from "./PhotoModal";

type CameraStatus = "requesting" | "granted" | "denied" | "failed";

interface CameraModalProps {
  isSaving: boolean;
  onConfirm: (sourceUri: string) => void;
  onOpenLibrary: () => void;
  onClose: () => void;
}

export function CameraModal({
  isSaving,
  onConfirm,
  onOpenLibrary,
  onClose,
}: CameraModalProps): ReactElement {
  const { photos } = useAdapters();
  const [status, setStatus] = useState<CameraStatus>("requesting");
  const [capturedUri, setCapturedUri] = useState<string | null>(null);

  useEffect(() => {
    photos.requestCameraAccess().then(
      (isGranted) => setStatus(isGranted ? "granted" : "denied"),
      () => setStatus("failed"),
    );
  }, [photos]);

  return (
    <PhotoModal label="Camera" onClose={onClose}>
      {status === "granted" && capturedUri === null && (
        <CameraCapture
          isDisabled={isSaving}
          onCapture={setCapturedUri}
          onOpenLibrary={onOpenLibrary}
          onError={() => setStatus("failed")}
        />
      )}
      {capturedUri !== null && (
        <CameraReview
          uri={capturedUri}
          isSaving={isSaving}
          onRetake={() => setCapturedUri(null)}
          onConfirm={() => onConfirm(capturedUri)}
        />
      )}
      {(status === "denied" || status === "failed") && (
        <CameraUnavailable
          isDenied={status === "denied"}
          isSaving={isSaving}
          onOpenLibrary={onOpenLibrary}
          onClose={onClose}
        />
      )}
    </PhotoModal>
  );
}
