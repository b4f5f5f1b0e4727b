export { doctorRules, doctorValues, saveDoctor } from './model/doctorForm'
