export { carePlan, feverThresholdOf, PLAN_LIMITS, type CarePlan } from './model/carePlan'
export { numberRows, numbersOf, type NamedNumber } from './model/numbers'
export { describeAllergies, describeDiagnosis, identityFacts, planFacts } from './model/words'
