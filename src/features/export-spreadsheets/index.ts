export { buildSpreadsheets } from './model/spreadsheets'
