export { inUnitOf } from '../model/totals'
