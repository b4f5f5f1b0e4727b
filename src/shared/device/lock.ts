/** The phone's own face, fingerprint or passcode check. The app holds no secret. */
export interface LockPort {
  /** False when the phone has no screen lock. */
  isAvailable(): Promise<boolean>
  /** Shows the system's prompt, and says whether its owner answered. */
  confirm(words: { prompt: string; cancel: string }): Promise<boolean>
  /** For a system that pictures the app as it leaves, before the app can cover itself. */
  hideFromSwitcher(hidden: boolean): Promise<void>
}
