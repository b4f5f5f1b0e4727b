export { CountEditScreen } from './CountEditScreen'
