import { Camera } from "expo-camera";
import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";

import type { Photos } from "@/adapters/photos";

import { compressPhoto } from "./compress-photo";
import { PhoneViewfinder } from "./PhoneViewfinder";
import { pickFromLibrary } from "./photo-library";

// The system may clear the cache directory at any time, but never the document directory.
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, "photos");
}

function getPhotoFile(fileName: string): File {
  return new File(getPhotoDirectory(), fileName);
}

export const phonePhotos: Photos = {
  async requestCameraAccess() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    return granted;
  },
  Viewfinder: PhoneViewfinder,
  pickFromLibrary,
  async saveFile(sourceUri, fileName) {
    const compressedFile = new File(await compressPhoto(sourceUri));
    getPhotoDirectory().create({ idempotent: true });
    await compressedFile.move(getPhotoFile(fileName));
    // The camera and the picker leave a full-size copy, with its GPS data, in the app's cache.
    if (sourceUri.startsWith(Paths.cache.uri)) new File(sourceUri).delete();
  },
  listFileNames() {
    const directory = getPhotoDirectory();
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  getFileUri: (fileName) => getPhotoFile(fileName).uri,
  getUploadPart(fileName) {
    const { uri } = getPhotoFile(fileName);
    // React Native's FormData streams this descriptor from disk, but the DOM types accept only a Blob.
    return { uri, name: fileName, type: "image/jpeg" } as unknown as Blob;
  },
  deleteFile: (fileName) => getPhotoFile(fileName).delete(),
  async clearImageCache() {
    await Image.clearMemoryCache();
    await Image.clearDiskCache();
  },
};
