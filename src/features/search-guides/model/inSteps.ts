/** Half a frame, so that a tap or a save never waits for long. */
const STEP_MS = 8

const letOthersRun = () => new Promise<void>(resolve => setTimeout(resolve, 0))

/** Runs work that pauses often, and lets the app take its turn in between. */
export async function inSteps<T>(work: Generator<undefined, T>): Promise<T> {
  for (;;) {
    await letOthersRun()
    const started = Date.now()
    do {
      const step = work.next()
      if (step.done) {
        return step.value
      }
    } while (Math.abs(Date.now() - started) < STEP_MS)
  }
}
