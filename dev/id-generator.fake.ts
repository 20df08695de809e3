let idCount = 0

/** Returns a UUID that is unique within this process, also across simulated restarts and phones. */
export function createSequentialId(): string {
  idCount += 1
  return `00000000-0000-4000-8000-${idCount.toString(16).padStart(12, '0')}`
}
