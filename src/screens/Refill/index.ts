export { RefillScreen } from './RefillScreen'
