export { DoseChartScreen } from './DoseChartScreen'
