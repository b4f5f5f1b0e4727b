export { usePrint } from './model/usePrint'
export { DocumentPage } from './ui/DocumentPage'
export { PeriodFields } from './ui/PeriodFields'
