export { deleteAppointment, saveAppointment, saveSessions } from './model/actions'
export { pastOf } from './model/dates'
export { describeFollowers, describeWhyKept } from './model/followers'
export { canMoveRest, moveRules, moveValues } from './model/moveForm'
export { appointmentRules, hasDatesToEdit } from './model/rules'
export {
  appointmentValues,
  blankAppointment,
  fieldsOf,
  REPEATS,
  withKind,
  type AppointmentValues,
} from './model/values'
export { DatesPreview } from './ui/DatesPreview'
export { useNextAppointment } from './ui/useNextAppointment'
export { usePastDateCheck } from './ui/usePastDateCheck'
export { useSessionActions } from './ui/useSessionActions'
