export {
  AMOUNT_LIMITS,
  amountToText,
  DOSE_UNITS,
  formatAmount,
  readAmount,
  sameUnit,
  splitAmount,
  typedUnitOf,
  unitName,
} from './model/amount'
export type { Amount, DoseUnit } from './model/amount'
export { countDoses, doseLog, doseRows, type DoseRow, type LoggedDose } from './model/doseLog'
export { describeLimits } from './model/limitWords'
export { canBeDelayed, isSpacedOut, isTimed } from './model/lines'
export { cycleDaysOf, isOrWasInCourse, MEDICATION_LIMITS, medications, type Medication } from './model/medication'
export { milestonesOf, useMilestoneLayer, type Milestone } from './model/milestones'
export { allPlans, planContextOf, planOf, usePlan, usePlanContext, usePlans, type Plan } from './model/plan'
export { hasSetDays, type Line, type Prescription } from './model/prescription'
export { describeProgress } from './model/progress'
export { hasLoggedDoses, keepPastDoses, putMedication } from './model/putMedication'
export { recountFromLast } from './model/restarts'
export {
  dosesBetween,
  isScheduled,
  isStopped,
  lastDoseDay,
  linesOn,
  nextDoseDay,
  prescriptionOn,
  seriesOf,
  statusOn,
  unscheduledLineOn,
} from './model/schedule'
export { dosesPerDay, timesProblem, untimedLines, weekdaysProblem, withTiming } from './model/timing'
export { useLastTakenDay } from './model/useLastTakenDay'
export { describeDosing, describeLines, describeSchedule } from './model/words'
export { DoseTimesField } from './ui/DoseTimesField'
export { MedicationCard } from './ui/MedicationCard'
export { ScheduleMonth, SchedulePreview } from './ui/SchedulePreview'
