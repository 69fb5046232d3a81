import type { ComponentType, Ref } from "react";

export interface ViewfinderHandle {
  /** Resolves to the URI of a temporary file. */
  takePicture(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  facing: "back" | "front";
  isFlashOn: boolean;
  /** `takePicture` must not be called before this. */
  onReady: () => void;
  onError: () => void;
}

/** Durable storage, addressed by file name because the app's directory moves when iOS updates it. */
interface PhotoFiles {
  /** Stores `sourceUri` as a JPEG of at most 1600 px with no metadata. */
  saveFile(sourceUri: string, fileName: string): Promise<void>;
  listFileNames(): string[];
  getFileUri(fileName: string): string;
  /** Returns the file as a value for `FormData.append`. */
  getUploadPart(fileName: string): Blob;
  deleteFile(fileName: string): void;
}

export interface Photos extends PhotoFiles {
  /** Resolves to whether access is granted. */
  requestCameraAccess(): Promise<boolean>;
  /** The live camera image. It fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
  /** Resolves to the URI of a temporary file, or to null if the user cancels. Needs no permission. */
  pickFromLibrary(): Promise<string | null>;
  /** Removes every downloaded photo from memory and disk. */
  clearImageCache(): Promise<void>;
}
