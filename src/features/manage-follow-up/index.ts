export {
  followUpRules,
  followUpValues,
  saveFollowUp,
  tickFollowUp,
  typedRepeat,
  deleteFollowUp,
} from './model/followUpForm'
