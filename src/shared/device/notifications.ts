export type NotificationAction = 'taken' | 'snooze'

export interface LocalNotification {
  id: string
  /** When it rings, in milliseconds. */
  at: number
  title: string
  body: string
  /** Its buttons. None of them opens the app. */
  actions: NotificationAction[]
  /** The app's own text. It comes back unchanged. */
  data: string
}

export interface NotificationAnswer {
  /** `open` is a tap on the notification itself. */
  action: NotificationAction | 'open'
  notification: LocalNotification
}

interface NotificationAccess {
  allowed: boolean
  /** False while Android may hold an alarm back to save power. */
  exact: boolean
}

export interface NotificationListener {
  /** The system may end the app once the promise settles. */
  onAnswer(answer: NotificationAnswer): Promise<unknown>
  /** One rang or was swiped away. Not every system tells of that. */
  onWake(): Promise<unknown>
}

export interface NotificationPort {
  /** How many may be pending at once. */
  limit: number
  access(): Promise<NotificationAccess>
  /** Shows the system's prompt where it still can. */
  requestAccess(): Promise<NotificationAccess>
  /** Opens the system's page where that part of the access is given. */
  openSettings(part: keyof NotificationAccess): Promise<void>
  /** Soonest first. */
  pending(): Promise<LocalNotification[]>
  /** Those that have rung and are still on show. */
  shown(): Promise<LocalNotification[]>
  /** Each replaces a pending one with its id. One whose time has just passed rings at once. */
  schedule(notifications: readonly LocalNotification[]): Promise<void>
  /** Whether pending or shown. */
  cancel(ids: readonly string[]): Promise<void>
  cancelAll(): Promise<void>
  /** Call it once, at launch, since an answer may be why the app was started. */
  listen(listener: NotificationListener): void
}
