export type RunExclusively = <Result>(task: () => Promise<Result>) => Promise<Result>

/** Returns a function that starts each task after all earlier ones have settled. */
export function createTaskQueue(): RunExclusively {
  let lastTask: Promise<unknown> = Promise.resolve()
  return (task) => {
    const result = lastTask.then(task)
    lastTask = result.catch(() => {})
    return result
  }
}
