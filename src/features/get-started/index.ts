export { StartCard } from './ui/StartCard'
