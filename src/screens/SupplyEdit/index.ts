export { SupplyEditScreen } from './SupplyEditScreen'
