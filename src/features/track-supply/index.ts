export { refill, saveSupply, stopCounting } from './model/actions'
export { needsStrength, refillRules, supplyRules, supplyValues, unitsOffered, usualDose } from './model/supplyForm'
export { SupplyCard } from './ui/SupplyCard'
