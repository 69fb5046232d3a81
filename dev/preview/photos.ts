import { compressPhoto } from "@/adapters/phone/compress-photo";
import { pickFromLibrary } from "@/adapters/phone/photo-library";
import type { Photos } from "@/adapters/photos";

import { PreviewViewfinder } from "./PreviewViewfinder";

const KEY_PREFIX = "photo-file/";

function readBase64(fileName: string): string {
  return localStorage.getItem(KEY_PREFIX + fileName) ?? "";
}

/** Keeps each file in `localStorage` as base64. The browser's quota allows about ten. */
export const previewPhotos: Photos = {
  requestCameraAccess: async () => true,
  Viewfinder: PreviewViewfinder,
  pickFromLibrary,
  async saveFile(sourceUri, fileName) {
    const response = await fetch(await compressPhoto(sourceUri));
    const bytes = new Uint8Array(await response.arrayBuffer());
    const characters = Array.from(bytes, (byte) => String.fromCharCode(byte));
    localStorage.setItem(KEY_PREFIX + fileName, btoa(characters.join("")));
  },
  listFileNames: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => key.slice(KEY_PREFIX.length)),
  getFileUri: (fileName) => `data:image/jpeg;base64,${readBase64(fileName)}`,
  getUploadPart(fileName) {
    const bytes = Uint8Array.from(atob(readBase64(fileName)), (character) =>
      character.charCodeAt(0),
    );
    return new Blob([bytes], { type: "image/jpeg" });
  },
  deleteFile: (fileName) => localStorage.removeItem(KEY_PREFIX + fileName),
  // The browser stores no photo, because the server answers with `Cache-Control: no-store`.
  clearImageCache: async () => {},
};
