export { markDose, unscheduledRow } from './model/markDose'
export { DoseCard } from './ui/DoseCard'
export { Today } from './ui/Today'
export { useDoseActions } from './ui/useDoseActions'
