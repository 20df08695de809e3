import type { LocalDirectory } from './local-file-store'
import { createLocalFileStore } from './local-file-store'

const NAME = 'backup.json'

/** Returns a store on files whose process dies after stepCount file system steps. A write takes 6 steps. */
function createStore(files: Map<string, string>, stepCount = Infinity) {
  let remainingStepCount = stepCount

  function runStep(step: () => void) {
    if (remainingStepCount === 0)
      throw new Error(`injected process death: stepCount=${stepCount}`)
    remainingStepCount -= 1
    step()
  }

  function readFile(name: string) {
    const text = files.get(name)
    if (text === undefined)
      throw new Error(`file does not exist: name=${name}`)
    return text
  }

  const directory: LocalDirectory = {
    hasFile: name => files.has(name),
    readText: async name => readFile(name),
    writeText(name, text) {
      runStep(() => files.set(name, text.slice(0, 1)))
      runStep(() => files.set(name, text))
    },
    moveFile(sourceName, destinationName) {
      runStep(() => files.delete(destinationName))
      runStep(() => files.set(destinationName, readFile(sourceName)).delete(sourceName))
    },
  }
  return createLocalFileStore(directory)
}

it('leaves only the written file', async () => {
  const files = new Map([[NAME, 'old']])
  await createStore(files).write(NAME, 'new')

  expect([...files]).toEqual([[NAME, 'new']])
})

it.each([[0, 'old'], [1, 'old'], [2, 'old'], [3, 'old'], [4, 'new'], [5, 'new']])('after a process death at step %i of a write, reads the %s text whole', async (stepCount, expectedText) => {
  const files = new Map([[NAME, 'old']])
  await expect(createStore(files, stepCount).write(NAME, 'new')).rejects.toMatchObject({ code: 'failed' })

  expect(await createStore(files).read(NAME)).toBe(expectedText)
})

it.each([0, 1, 2, 3, 4, 5])('keeps a committed write when the next one dies at step %i', async (stepCount) => {
  const files = new Map([[`${NAME}.complete`, 'committed']])
  await expect(createStore(files, stepCount).write(NAME, 'new')).rejects.toMatchObject({ code: 'failed' })

  expect(await createStore(files).read(NAME)).toBe('committed')
})

it('finds a file whose write died between the deletion and the rename', async () => {
  expect(await createStore(new Map([[`${NAME}.complete`, 'new']])).exists(NAME)).toBe(true)
})

it('does not find a file whose first write died before its commit', async () => {
  expect(await createStore(new Map([[`${NAME}.partial`, 'n']])).exists(NAME)).toBe(false)
})

it('rejects a read of an absent file as failed', async () => {
  await expect(createStore(new Map()).read(NAME)).rejects.toMatchObject({ code: 'failed' })
})
