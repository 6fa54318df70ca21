const { withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");

// expo-notifications adds this entitlement for push. Local reminders do not
// need it, and a free Apple team cannot sign it.
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });

// expo-task-manager adds this mode for periodic tasks. The location task runs
// under the "location" mode.
const withoutBackgroundFetch = (config) =>
  withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter(
      (mode) => mode !== "fetch",
    );
    return modConfig;
  });

module.exports = (config) =>
  withoutBackgroundFetch(withoutPushEntitlement(config));
