export { finishVisit, questionsOfVisit, saveAnswer, saveVisitNotes } from './model/visitActions'
