export { EraseAllScreen } from './EraseAllScreen'
