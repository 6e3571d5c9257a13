const { withEntitlementsPlist, withInfoPlist, withPlugins } = require("expo/config-plugins");

// expo-notifications adds the push entitlement, but every alert is scheduled on the phone.
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
}

// expo-task-manager adds the "fetch" mode, but expo-background-task uses only "processing".
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== "fetch");
    return modConfig;
  });
}

/** List this plugin first in app.config.js: Expo applies the first plugin's changes last. */
module.exports = function withoutUnusedIosCapabilities(config) {
  return withPlugins(config, [withoutPushEntitlement, withoutBackgroundFetch]);
};
