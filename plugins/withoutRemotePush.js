const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the remote push entitlement that expo-notifications always adds. Mods run in reverse
 * order, so this plugin must precede expo-notifications in app.json.
 */
module.exports = function withoutRemotePush(config) {
    return withEntitlementsPlist(config, (entitlementsConfig) => {
        delete entitlementsConfig.modResults['aps-environment'];
        return entitlementsConfig;
    });
};
