export { MeasurementChartScreen } from './MeasurementChartScreen'
