const fs = require('node:fs')
const path = require('node:path')

// Skia runs on WebAssembly in the browser preview, which serves it from dev/public/.
fs.cpSync(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'), path.join(__dirname, 'public', 'canvaskit.wasm'))
