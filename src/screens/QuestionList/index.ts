export { QuestionListScreen } from './QuestionListScreen'
