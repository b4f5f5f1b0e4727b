export { amountRules, amountValues } from './model/amountForm'
export {
  companionsOf,
  cyclesToDelay,
  isInUse,
  pauseToEnd,
  resumed,
  withChange,
  withCorrectedDose,
} from './model/changes'
export { readCycleDays, writeCycleDays } from './model/cycleDays'
export { countDoses, doseMarks, doseRows, type DoseMark, type DoseRow } from './model/doseMark'
export {
  cycleOf,
  DOSE_UNITS,
  isStopped,
  MEDICATION_LIMITS,
  medications,
  photoPath,
  useMedications,
  type Medication,
  type MedicationChange,
  type Regimen,
  type Schedule,
} from './model/medication'
export { milestonesOf, useMilestoneLayer } from './model/milestones'
export { keepPhotos, loosePhotos, releasePhotos, sweepPhotos } from './model/photos'
export { describeProgress } from './model/progress'
export { amountOn, cycleStart, dosesBetween, firstDayOf, lastDoseDay, rhythmOf } from './model/schedule'
export { seriesOf } from './model/series'
export { dosesPerDay, lacksTiming, timesProblem, weekdaysProblem } from './model/timing'
export { useRecentUse } from './model/useRecentUse'
export { describeChange, describeDosing, describeSchedule, formatAmount } from './model/words'
export { AmountFields } from './ui/AmountFields'
export { DoseTimesField } from './ui/DoseTimesField'
export { MedicationCard } from './ui/MedicationCard'
export { Photo } from './ui/Photo'
export { SchedulePreview } from './ui/SchedulePreview'
export { WeekdaysField } from './ui/WeekdaysField'
