export {
  bookingFor,
  describeRepeat,
  dueDayOf,
  FOLLOW_UP_LIMITS,
  FOLLOW_UP_UNITS,
  followUps,
  inDueOrder,
  isDoneForGood,
  isDueSoon,
  type FollowUp,
} from './model/followUp'
