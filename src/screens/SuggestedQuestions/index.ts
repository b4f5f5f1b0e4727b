export { SuggestedQuestionsScreen } from './SuggestedQuestionsScreen'
