import { openSettings, openURL } from "expo-linking";

export const linkOpener = {
  openSettings: () => openSettings(),

  /** Resolves to false when no installed app handles `url`. */
  async openUrl(url) {
    try {
      await openURL(url);
      return true;
    } catch {
      return false;
    }
  },
};
