export { carePlan, describeDiagnosis, feverThresholdOf, PLAN_LIMITS, planFacts, type CarePlan } from './model/carePlan'
export {
  describeRepeat,
  FOLLOW_UP_UNITS,
  followUps,
  inDueOrder,
  MOST_REPEAT,
  ticked,
  type FollowUp,
} from './model/followUp'
export { planTextFields } from './model/planForm'
export { describeTreatment, inDateOrder, TREATMENT_TYPES, treatments, type Treatment } from './model/treatment'
