import { systemStore } from "./systemStore";

export function getPermission(name) {
  return systemStore.getState().permissions[name];
}

/**
 * @param {"camera" | "gallery" | "notifications"} name
 * @param {"granted" | "denied" | "undetermined"} permission
 */
export function setPermission(name, permission) {
  systemStore.setState(({ permissions }) => ({
    permissions: { ...permissions, [name]: permission },
  }));
}

/** Accepts the first prompt. As on a phone, a denial is not asked again. */
export async function requestPermission(name) {
  if (getPermission(name) === "undetermined") setPermission(name, "granted");
  return getPermission(name);
}
