const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** A meter that connects as a keyboard can change `navigation`, and Android restarts an app that does not list it. */
module.exports = (config) =>
  withAndroidManifest(config, (manifest) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(manifest.modResults);
    const changes = new Set(activity['android:configChanges'].split('|')).add('navigation');
    activity['android:configChanges'] = [...changes].join('|');
    return manifest;
  });
