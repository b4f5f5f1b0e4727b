export { CarePlanScreen } from './CarePlanScreen'
