import { waitForDuration } from './timeout'

/**
 * Calls visitItem for each of items until it returns false. The first chunkSize items are visited synchronously,
 * and each later chunk in its own task, so that touches and frames are processed in between.
 */
export async function forEachInChunks<Item>(items: Iterable<Item>, chunkSize: number, visitItem: (item: Item, index: number) => unknown): Promise<void> {
  let index = 0
  for (const item of items) {
    if (visitItem(item, index) === false)
      return
    index += 1
    if (index % chunkSize === 0)
      await waitForDuration(0)
  }
}
