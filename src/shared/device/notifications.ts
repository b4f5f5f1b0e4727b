export type NotificationPort = object
