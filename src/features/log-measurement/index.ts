export { measurementRules, measurementValues, withUnit } from './model/measurementForm'
export { useSaveMeasurement } from './ui/useSaveMeasurement'
