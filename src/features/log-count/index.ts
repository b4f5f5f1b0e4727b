export { counterRules, countRules, deleteCounter, saveCount, saveCounter } from './model/actions'
export { CountCard, CountToday } from './ui/CountCard'
