export { calendarLinks, hashOf, isLeftover, mayHaveEvents, outlineOf } from './model/calendarLink'
export type { CalendarLink, EventOutline, Written } from './model/calendarLink'
export { calendarWishes, type ChosenTime } from './model/calendarWish'
export {
  findOwnEvents,
  inCalendarTurn,
  markOf,
  removeEach,
  removeEventsOf,
  searchMarks,
  withUnreadSpelledOut,
} from './model/ownEvents'
export { carryRemindersOver, withdrawReminders } from './model/replaceAll'
