import { yieldToEventLoop } from './yield-to-event-loop'

/** Calls visitItem for each of items, and yields to the event loop after every chunkSize items. */
export async function forEachInChunks<Item>(items: Iterable<Item>, chunkSize: number, visitItem: (item: Item, index: number) => void): Promise<void> {
  let index = 0
  for (const item of items) {
    visitItem(item, index)
    index += 1
    if (index % chunkSize === 0)
      await yieldToEventLoop()
  }
}
