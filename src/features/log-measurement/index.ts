export { measurementRules, measurementValues, typedUnitOf, withUnit } from './model/measurementForm'
export { useSaveMeasurement } from './ui/useSaveMeasurement'
