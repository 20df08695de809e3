const Sequencer = require('@jest/test-sequencer').default

/** Starts the acceptance checks first. Without cached durations Jest orders by file size, which would start the slowest file last. */
module.exports = class AcceptanceFirstSequencer extends Sequencer {
  sort(tests) {
    const isAcceptance = test => test.path.endsWith('acceptance.test.tsx')
    const sortedTests = super.sort(tests)
    return [...sortedTests.filter(isAcceptance), ...sortedTests.filter(test => !isAcceptance(test))]
  }
}
