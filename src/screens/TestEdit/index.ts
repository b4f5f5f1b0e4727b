export { TestEditScreen } from './TestEditScreen'
