export type ReminderRoutes = object
