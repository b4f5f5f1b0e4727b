export { doctors } from '../model/doctor'
