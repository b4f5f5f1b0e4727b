const nothing = (..._: unknown[]) => Promise.resolve(_.length > 0 && undefined)

/** The reconciler makes these offers now. */
export function useCalendar() {
  return { offerUpdate: nothing, offerRemoval: nothing, offerMove: nothing, offerAgain: nothing }
}
