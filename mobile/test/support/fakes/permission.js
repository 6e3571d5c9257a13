/** As on a phone, only an undetermined permission prompts; `answer` is the user's choice. */
export function createFakePermission() {
  let permission = "granted";
  let promptAnswer = "granted";
  let promptCount = 0;

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === "undetermined") {
        promptCount += 1;
        permission = promptAnswer;
      }
      return permission;
    },

    setPermission(value, { answer = "granted" } = {}) {
      permission = value;
      promptAnswer = answer;
    },
    getPromptCount: () => promptCount,
  };
}
