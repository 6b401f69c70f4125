const { withAndroidManifest } = require('expo/config-plugins');

/** Google Play takes a permission to mean that its hardware is required, and hides the app from other devices. */
const OPTIONAL_HARDWARE = ['camera', 'camera.autofocus', 'microphone'];

/** expo-image-picker opens the camera only with the storage permission, up to Android 9. */
const LAST_SDK_NEEDING_STORAGE = '28';

module.exports = (config) =>
  withAndroidManifest(config, (project) => {
    const { manifest } = project.modResults;
    manifest['uses-feature'] = OPTIONAL_HARDWARE.map((name) => ({
      $: { 'android:name': `android.hardware.${name}`, 'android:required': 'false' },
    }));
    for (const { $: permission } of manifest['uses-permission']) {
      if (permission['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE')
        permission['android:maxSdkVersion'] = LAST_SDK_NEEDING_STORAGE;
    }
    return project;
  });
