const { withAppBuildGradle } = require('expo/config-plugins');

const REBUNDLING_SCRIPT = `
tasks.configureEach { task ->
    if (task.name == 'createBundleReleaseJsAndAssets') {
        task.outputs.upToDateWhen { false }
    }
}
`;

/**
 * Bundles the JavaScript in every release build. The task's declared inputs omit the other workspaces, JSON files and
 * every directory named `android`, so Gradle would keep a stale bundle after a change there.
 */
module.exports = function withReleaseRebundling(config) {
  return withAppBuildGradle(config, (gradleConfig) => {
    const buildFile = gradleConfig.modResults;
    if (!buildFile.contents.includes(REBUNDLING_SCRIPT)) buildFile.contents += REBUNDLING_SCRIPT;
    return gradleConfig;
  });
};
