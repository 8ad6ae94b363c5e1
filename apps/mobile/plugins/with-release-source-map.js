const { withXcodeProject } = require('expo/config-plugins');

/**
 * Without SOURCEMAP_FILE, Hermes keeps over 1 MB of debug information in the iOS bytecode. Android
 * release builds write a source map by default.
 */
module.exports = function withReleaseSourceMap(config) {
  return withXcodeProject(config, (modConfig) => {
    modConfig.modResults.addBuildProperty(
      'SOURCEMAP_FILE',
      '"$(SRCROOT)/main.jsbundle.map"',
      'Release',
    );
    return modConfig;
  });
};
