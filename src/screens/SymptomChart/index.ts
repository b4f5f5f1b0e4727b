export { SymptomChartScreen } from './SymptomChartScreen'
