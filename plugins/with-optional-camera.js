const { withAndroidManifest } = require('expo/config-plugins')

const CAMERA_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus', 'android.hardware.camera.flash']

/** Without these declarations, the CAMERA permission makes Google Play hide the app from devices that lack a camera. */
module.exports = function withOptionalCamera(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults
    const otherFeatures = (manifest['uses-feature'] ?? []).filter(feature => !CAMERA_FEATURES.includes(feature.$['android:name']))
    const cameraFeatures = CAMERA_FEATURES.map(name => ({ $: { 'android:name': name, 'android:required': 'false' } }))
    manifest['uses-feature'] = [...otherFeatures, ...cameraFeatures]
    return modConfig
  })
}
