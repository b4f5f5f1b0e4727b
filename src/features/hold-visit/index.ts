export {
  bookingsAround,
  correctionRules,
  correctVisit,
  deleteVisit,
  finishRules,
  finishVisit,
  lastUnwrittenDay,
} from './model/finishing'
export { questionsOfVisit, saveAnswer, saveVisitNotes, type AskedQuestion } from './model/typing'
export { visitsAhead, type VisitAhead } from './model/visitsAhead'
