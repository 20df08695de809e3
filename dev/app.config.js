const path = require('node:path')
const { getConfig } = require('expo/config')

const { name, slug, scheme, version } = getConfig(path.resolve(__dirname, '..'), { skipPlugins: true }).exp

module.exports = {
  name,
  slug,
  scheme,
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { reactCompiler: true },
}
