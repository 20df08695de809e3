import { isFingerPresent } from './finger-check'

it.each([
  [{ red: 150, green: 40, blue: 20 }, true],
  [{ red: 149.9, green: 40, blue: 20 }, false],
  [{ red: 200, green: 210, blue: 20 }, false],
  [{ red: 200, green: 40, blue: 210 }, false],
  [{ red: 255, green: 255, blue: 255 }, false],
])('isFingerPresent(%j) is %s', (color, expected) => {
  expect(isFingerPresent(color)).toBe(expected)
})
