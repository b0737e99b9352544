const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications asks for push, and every notification here is raised by the phone itself. */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
