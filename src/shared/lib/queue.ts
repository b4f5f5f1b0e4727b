export type Queue = <T>(task: () => T | Promise<T>) => Promise<T>

/** Runs tasks one at a time, in order. A failed task fails only its own caller. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve()
  return task => {
    const result = last.then(task)
    last = result.catch(() => undefined)
    return result
  }
}
