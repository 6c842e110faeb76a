const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

/** Native settings that Expo's config has no field for. Plain JavaScript, as Expo loads it uncompiled. */
module.exports = function withNativeLimits(config) {
  // A debug build's own manifest overrides this, so development over HTTP still works.
  const withoutClearText = withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$[
      'android:usesCleartextTraffic'
    ] = 'false';
    return mod;
  });
  // expo-notifications asks for Apple's push service. The app shows only its own server's pushes.
  return withEntitlementsPlist(withoutClearText, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
};
