const { withAppBuildGradle } = require('expo/config-plugins');

// Gradle reads the variables at build time, so no secret is written to a file.
const SIGNING_SCRIPT = `
if (System.getenv('ANDROID_KEYSTORE_PATH')) {
    def releaseSigning = android.signingConfigs.create('release')
    releaseSigning.storeFile = file(System.getenv('ANDROID_KEYSTORE_PATH'))
    releaseSigning.storePassword = System.getenv('ANDROID_KEYSTORE_PASSWORD')
    releaseSigning.keyAlias = System.getenv('ANDROID_KEY_ALIAS')
    releaseSigning.keyPassword = System.getenv('ANDROID_KEY_PASSWORD')
    android.buildTypes.release.signingConfig = releaseSigning
}
`;

/** Signs release builds with the key that the environment names. Without one, they keep the template's debug key. */
module.exports = function withReleaseSigning(config) {
  return withAppBuildGradle(config, (gradleConfig) => {
    const buildFile = gradleConfig.modResults;
    if (!buildFile.contents.includes(SIGNING_SCRIPT)) buildFile.contents += SIGNING_SCRIPT;
    return gradleConfig;
  });
};
