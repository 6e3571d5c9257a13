import { foldText } from "./text";

/** Returns a comparison key that also ignores commas and full stops, or "" for no `address`. */
export function foldAddress(address) {
  return foldText((address ?? "").replace(/[.,]/g, " "));
}

/** Returns the address to show beside a unit's name, or null when the name already contains it. */
export function getAddressLine({ name, address }) {
  return ` ${foldAddress(name)} `.includes(` ${foldAddress(address)} `) ? null : address;
}
