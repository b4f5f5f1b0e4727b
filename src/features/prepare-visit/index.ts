export { usePeriod } from './model/usePeriod'
export { useVisitSheet } from './model/useVisitSheet'
