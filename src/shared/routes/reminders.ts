export interface ReminderRoutes {
  Reminders: undefined
  /** `notLogged` is why the Taken of their notification did nothing. */
  DueDoses: { day: string; time: string; notLogged?: 'planChanged' | 'notSaved' | 'unclear' }
}
