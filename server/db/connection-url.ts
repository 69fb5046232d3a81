import { userInfo } from "node:os";

/** Defaults the user to the operating-system user, as psql does. pg reads only $USER, which may be unset. */
export function addDefaultUser(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (url.username || url.searchParams.has("user")) return databaseUrl;
  url.searchParams.set("user", process.env.PGUSER ?? userInfo().username);
  return url.href;
}
