export { deleteDoctor, doctorRules, doctorValues, saveDoctor } from './model/doctorForm'
