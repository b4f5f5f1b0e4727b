export { ReportEditScreen } from './ReportEditScreen'
