/** Creates an error whose `code` a screen can turn into a message. */
export function createStoreError(code, message, options) {
  return Object.assign(new Error(message, options), { code });
}
