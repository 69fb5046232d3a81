import path from "node:path";

export const ROOT_DIRECTORY = path.dirname(__dirname);
export const DEV_MEDIA_DIRECTORY = path.join(ROOT_DIRECTORY, "media");
