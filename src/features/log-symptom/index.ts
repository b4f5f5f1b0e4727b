export { answerInReach, createCheckIn, type CheckIn } from './model/checkIn'
export { callsForTemperature, saveEntry, symptomEntryRules } from './model/entryForm'
export { mergeTypes } from './model/mergeTypes'
export {
  addToCheckIn,
  countEntriesOf,
  deleteSymptom,
  listNameless,
  nameRules,
  renameSymptom,
  setInCheckIn,
  twinOf,
} from './model/symptomActions'
export { FeverOffer, useFeverOffer } from './ui/FeverOffer'
