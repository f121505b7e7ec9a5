const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android's AsyncStorage refuses writes past 6 MB in all, which about a dozen large jobs would fill. */
module.exports = function withStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return gradle;
  });
};
