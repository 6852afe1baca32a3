const { withAndroidManifest } = require('expo/config-plugins');

/** The CAMERA and RECORD_AUDIO permissions imply these, which would hide the app from devices without them. */
const OPTIONAL_FEATURES = [
  'android.hardware.camera',
  'android.hardware.camera.autofocus',
  'android.hardware.microphone',
];

module.exports = function withOptionalCamera(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const otherFeatures = (manifest['uses-feature'] ?? []).filter(
      (feature) => !OPTIONAL_FEATURES.includes(feature.$['android:name']),
    );
    const optionalFeatures = OPTIONAL_FEATURES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    }));
    manifest['uses-feature'] = [...otherFeatures, ...optionalFeatures];
    return manifestConfig;
  });
};
