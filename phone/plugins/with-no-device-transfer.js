const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Keeps the app's data out of device-to-device transfers. The rules are a resource of `modules/android-platform`. */
module.exports = function withNoDeviceTransfer(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/pc_mouse_data_extraction_rules';
    return manifestConfig;
  });
};
