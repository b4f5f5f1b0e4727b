export { isRecentFever, unsavedFever, useTemperatures } from './model/fever'
export { measurements, type Measurement } from './model/measurement'
export { measuredIn, measurementSeries } from './model/series'
export {
  convert,
  formatReading,
  MEASURE_KEYS,
  measureName,
  MEASURES,
  POUNDS_PER_STONE,
  reachedAs,
  stonesAndPounds,
  unitLabel,
  unitOptions,
} from './model/units'
export type { Measure, Reading, Unit } from './model/units'
export { typedUnitOf, unitWordOf } from './model/typedUnit'
export { useLastUnit } from './model/useLastUnit'
export { MeasurementRow } from './ui/MeasurementRow'
