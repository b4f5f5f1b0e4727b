export { questionRules, questionValues, saveQuestion } from './model/questionForm'
export { SUGGESTED_QUESTIONS } from './model/suggestions'
