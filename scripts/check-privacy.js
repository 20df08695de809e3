// Fails when the generated native configuration or a linked library goes beyond privacy-allowlist.js.
const { execFileSync } = require('node:child_process')
const fs = require('node:fs')
const path = require('node:path')
const process = require('node:process')
const { XML } = require('expo/config-plugins')
const { listAndroidViolations, listIosViolations } = require('./privacy-violations')

const PROJECT_ROOT = path.resolve(__dirname, '..')

function runJsonCommand(...commandArguments) {
  return JSON.parse(execFileSync('npx', ['--no', '--', ...commandArguments, '--json'], { cwd: PROJECT_ROOT, encoding: 'utf8' }))
}

/** Returns the paths of all files in React Native and in the packages that are autolinked for platform. */
function listLinkedFiles(platform) {
  const expoModules = runJsonCommand('expo-modules-autolinking', 'search', '--platform', platform)
  const { reactNativePath, dependencies } = runJsonCommand('expo-modules-autolinking', 'react-native-config', '--platform', platform)
  const directories = [reactNativePath, ...Object.values(expoModules).map(entry => entry.path), ...Object.values(dependencies).map(entry => entry.root)]
  return directories.flatMap(directory => fs.readdirSync(directory, { recursive: true }).map(file => path.join(directory, file)))
}

async function readLibraryPermissions() {
  const manifestPaths = listLinkedFiles('android').filter(file => file.endsWith(path.join('src', 'main', 'AndroidManifest.xml')))
  const manifests = await Promise.all(manifestPaths.map(file => XML.readXMLAsync({ path: file })))
  return manifests.flatMap(({ manifest }) => manifest?.['uses-permission'] ?? []).map(element => element.$['android:name'])
}

function readLibraryApiTypes() {
  const manifestPaths = listLinkedFiles('ios').filter(file => file.endsWith('.xcprivacy'))
  return manifestPaths.flatMap(file => fs.readFileSync(file, 'utf8').match(/NSPrivacyAccessedAPICategory\w+/g) ?? [])
}

async function checkPrivacy() {
  const { scheme, ios, _internal: { modResults } } = runJsonCommand('expo', 'config', '--type', 'introspect')
  const violations = [
    ...listAndroidViolations({ manifest: modResults.android.manifest.manifest, scheme, libraryPermissions: await readLibraryPermissions() }),
    ...listIosViolations({ ...modResults.ios, privacyManifest: ios.privacyManifests, scheme, bundleIdentifier: ios.bundleIdentifier, libraryApiTypes: readLibraryApiTypes() }),
  ]

  if (violations.length > 0) {
    console.error(violations.join('\n'))
    process.exitCode = 1
  }
  else {
    console.log('The native configuration matches the allowlist.')
  }
}

checkPrivacy()
