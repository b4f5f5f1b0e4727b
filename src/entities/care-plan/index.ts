export { carePlan, feverThresholdOf, PLAN_LIMITS, type CarePlan } from './model/carePlan'
export {
  describeRepeat,
  FOLLOW_UP_UNITS,
  followUps,
  inDueOrder,
  MOST_REPEAT,
  ticked,
  type FollowUp,
} from './model/followUp'
export { numberRows, numbersOf, type NamedNumber } from './model/numbers'
export { describeAllergies, describeDiagnosis, identityFacts, planFacts } from './model/words'
export { describeTreatment, inDateOrder, TREATMENT_TYPES, treatments, type Treatment } from './model/treatment'
