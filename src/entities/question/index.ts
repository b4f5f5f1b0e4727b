export {
  answerDay,
  forVisitWith,
  inAskingOrder,
  isFlagged,
  newQuestion,
  QUESTION_LIMITS,
  questions,
  withAnswer,
  type Question,
} from './model/question'
