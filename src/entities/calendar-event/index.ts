export { calendarLinks, isLeftover, type CalendarLink, type Written } from './model/calendarLink'
export { findOwnEvents, markOf, removeEach, removeEventsOf, stillThere } from './model/ownEvents'
export { carryRemindersOver, withdrawReminders } from './model/replaceAll'
