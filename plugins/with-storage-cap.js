const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage caps its Android database at 6 MB, which about 300 projects fill. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return gradle;
  });
