export {
  describeTreatment,
  isUnconfirmed,
  TREATMENT_LIMITS,
  TREATMENT_STATUSES,
  TREATMENT_TYPES,
  treatments,
  type Treatment,
} from './model/treatment'
