export { deleteTreatment, doubtAbout, saveTreatment, treatmentRules, treatmentValues } from './model/treatmentForm'
