const path = require('node:path')
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins')

/** The manifests of the template's build types that load JavaScript from Metro. They take priority over the main one. */
const DEBUG_SOURCE_SETS = ['debug', 'debugOptimized']

/** Gives debug builds the INTERNET permission, which app.config.ts blocks. */
module.exports = function withDebugInternetPermission(config) {
  return withDangerousMod(config, ['android', async (modConfig) => {
    for (const sourceSet of DEBUG_SOURCE_SETS) {
      const manifestPath = path.join(modConfig.modRequest.platformProjectRoot, 'app/src', sourceSet, 'AndroidManifest.xml')
      const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)
      AndroidConfig.Permissions.ensurePermission(manifest, 'android.permission.INTERNET')
      await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, manifest)
    }
    return modConfig
  }])
}
