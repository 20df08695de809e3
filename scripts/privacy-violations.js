const { ANDROID_PERMISSIONS, INFO_PLIST_KEYS, IOS_ENTITLEMENTS } = require('./privacy-allowlist')

function listUnexpected(description, actualValues, allowedValues) {
  return [...new Set(actualValues)].filter(value => !allowedValues.includes(value)).map(value => `unexpected ${description}: ${value}`)
}

function listMismatch(description, actualValue, expectedValue) {
  const [actual, expected] = [actualValue, expectedValue].map(value => JSON.stringify(value))
  return actual === expected ? [] : [`${description}: expected ${expected}, received ${actual}`]
}

function getAndroidName(element) {
  return element.$['android:name']
}

/** libraryPermissions are those that Gradle merges in from the manifests of linked libraries. */
function listAndroidViolations({ manifest, scheme, libraryPermissions }) {
  const declarations = manifest['uses-permission']
  const blockedPermissions = declarations.filter(element => element.$['tools:node'] === 'remove').map(getAndroidName)
  const permissions = [...declarations.map(getAndroidName), ...libraryPermissions].filter(name => !blockedPermissions.includes(name))
  const requiredFeatures = (manifest['uses-feature'] ?? []).filter(element => element.$['android:required'] !== 'false')
  const [application] = manifest.application
  const intentData = application.activity.flatMap(activity => activity['intent-filter'] ?? []).flatMap(filter => filter.data ?? [])

  return [
    ...listUnexpected('Android permission', permissions, ANDROID_PERMISSIONS),
    ...listUnexpected('required Android feature', requiredFeatures.map(getAndroidName), []),
    ...listUnexpected('Android URL scheme', intentData.map(element => element.$['android:scheme']), [scheme]),
    ...listMismatch('android:allowBackup', application.$['android:allowBackup'], 'false'),
    ...listMismatch('android.permission.CAMERA is declared', permissions.includes('android.permission.CAMERA'), true),
  ]
}

/** libraryApiTypes are the required-reason API categories in the privacy manifests of linked libraries. */
function listIosViolations({ infoPlist, entitlements, privacyManifest, scheme, bundleIdentifier, libraryApiTypes }) {
  const declaredApiTypes = privacyManifest.NSPrivacyAccessedAPITypes.map(entry => entry.NSPrivacyAccessedAPIType)

  return [
    ...listUnexpected('Info.plist key', Object.keys(infoPlist), INFO_PLIST_KEYS),
    ...listUnexpected('iOS URL scheme', infoPlist.CFBundleURLTypes.flatMap(type => type.CFBundleURLSchemes), [scheme, bundleIdentifier]),
    ...listUnexpected('required-reason API in a library', libraryApiTypes, declaredApiTypes),
    ...listMismatch('iOS entitlements', Object.keys(entitlements).sort(), IOS_ENTITLEMENTS),
    ...listMismatch('NSCameraUsageDescription is set', Boolean(infoPlist.NSCameraUsageDescription), true),
    ...listMismatch('NSAllowsArbitraryLoads', infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false),
    ...listMismatch('NSPrivacyTracking', privacyManifest.NSPrivacyTracking, false),
    ...listMismatch('NSPrivacyCollectedDataTypes', privacyManifest.NSPrivacyCollectedDataTypes, []),
  ]
}

module.exports = { listAndroidViolations, listIosViolations }
