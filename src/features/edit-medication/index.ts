export { amendMedication, attachPhotos, deleteMedication, saveMedication } from './model/actions'
export { amendmentRules, amendmentsFor, dosesToDelay, type Amendment, type AmendmentValues } from './model/amending'
export { closeDraft, medicationDrafts, saveDraft } from './model/draft'
export {
  changesDoses,
  newMedication,
  usualTakeover,
  usualTakeoverDay,
  withDosing,
  type Takeover,
} from './model/prescribing'
export { dosingRules, medicationRules, type Dosing } from './model/rules'
export { blankValues, medicationValues, type MedicationValues } from './model/values'
export { DeleteMedicationButton } from './ui/DeleteMedicationButton'
export { InstructionsField, ScheduleFields } from './ui/ScheduleFields'
export { TakeoverFields } from './ui/TakeoverFields'
export { useDosingQuestions } from './ui/useDosingQuestions'
