const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android limits AsyncStorage to 6 MB by default, which a long plan with recipes exceeds. */
module.exports = function withAsyncStorageSize(config, { sizeMb }) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    );
    return modConfig;
  });
};
