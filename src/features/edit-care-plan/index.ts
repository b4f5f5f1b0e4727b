export { usePlanForm } from './model/planForm'
export { PlanFields } from './ui/PlanFields'
