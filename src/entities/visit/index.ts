export { putVisit, visitInProgress, withFiled, type HeldVisit } from './model/editVisit'
export {
  answerTo,
  lastVisitBefore,
  newestFirst,
  openVisitOn,
  VISIT_NOTES_LIMIT,
  visits,
  type FiledAnswer,
  type Visit,
} from './model/visit'
export { VisitLinks } from './ui/VisitLinks'
