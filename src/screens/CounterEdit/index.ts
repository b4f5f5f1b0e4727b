export { CounterEditScreen } from './CounterEditScreen'
