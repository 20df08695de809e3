const { execFileSync } = require('node:child_process')
const fs = require('node:fs')
const os = require('node:os')
const path = require('node:path')
const process = require('node:process')

const PLATFORMS = ['ios', 'android']
const MAX_BYTECODE_BYTES = 6_500_000
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(?:dev|tests|e2e|benchmarks)\/|\.fake\.|\.test\./

/** Returns the problems of one platform's production bundle in outputDirectory. */
function findProblems(outputDirectory, platform) {
  const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'))
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle)
  const sizeBytes = fs.statSync(bundlePath).size
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'))
  console.log(`${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB of bytecode from ${sources.length} modules`)

  const problems = sources.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source)).map(source => `${platform} bundle contains ${source}`)
  if (!sources.includes('/src/root.tsx'))
    problems.push(`${platform} source map does not list /src/root.tsx, so its paths cannot be checked`)
  if (sizeBytes > MAX_BYTECODE_BYTES)
    problems.push(`${platform} bundle must be at most ${MAX_BYTECODE_BYTES} bytes, received ${sizeBytes}`)
  return problems
}

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'brimwell-export-'))
try {
  const exportArguments = ['export', ...PLATFORMS.flatMap(platform => ['--platform', platform]), '--source-maps', '--output-dir', outputDirectory]
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], { stdio: ['ignore', 'ignore', 'inherit'] })
  const problems = PLATFORMS.flatMap(platform => findProblems(outputDirectory, platform))
  problems.forEach(problem => console.error(problem))
  process.exitCode = problems.length === 0 ? 0 : 1
}
finally {
  fs.rmSync(outputDirectory, { recursive: true })
}
