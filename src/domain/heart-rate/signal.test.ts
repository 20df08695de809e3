import { resampleChannel, splitAtGaps, takeFinalSeconds } from './signal'

function createSample(timestampMs: number, red = 200) {
  return { timestampMs, red, green: 0, blue: 0 }
}

it.each([
  [[0, 500, 1000], [3]],
  [[0, 33, 534], [2, 1]],
  [[100, 133, 0], [2, 1]],
])('splitAtGaps splits timestamps %j into runs of lengths %j', (timestampsMs, expectedLengths) => {
  expect(splitAtGaps(timestampsMs.map(timestampMs => createSample(timestampMs))).map(run => run.length)).toEqual(expectedLengths)
})

it('resampleChannel interpolates dropped frames', () => {
  expect(resampleChannel([createSample(0, 0), createSample(100, 30)], 'red').map(Math.round)).toEqual([0, 10, 20])
})

it('takeFinalSeconds counts only the time within segments', () => {
  const segments = [30, 40, 20].map(length => Array.from({ length }, () => 0))

  expect(takeFinalSeconds(segments, 1).map(segment => segment.length)).toEqual([10, 20])
})
