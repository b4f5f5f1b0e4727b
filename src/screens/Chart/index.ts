export { CountChartScreen } from './CountChartScreen'
export { MeasurementChartScreen } from './MeasurementChartScreen'
export { ResultChartScreen } from './ResultChartScreen'
export { SymptomChartScreen } from './SymptomChartScreen'
