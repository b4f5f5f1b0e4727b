export { MeasurementEditScreen } from './MeasurementEditScreen'
