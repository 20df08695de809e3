export function waitForDuration(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs))
}

/** Settles like request, or rejects with timeoutError after timeoutMs. It does not cancel request. */
export function applyTimeout<Value>(request: Promise<Value>, timeoutMs: number, timeoutError: Error): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, timeoutMs, timeoutError)
    void request.then(resolve, reject).finally(() => clearTimeout(timer))
  })
}
