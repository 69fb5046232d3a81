import type { PermissionStatus } from "@/adapters/permission";

export async function getBrowserPermission(
  name: PermissionName,
): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name });
  return state === "prompt" ? "undetermined" : state;
}
