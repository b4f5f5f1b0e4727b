export { CarePlanEditScreen } from './CarePlanEditScreen'
