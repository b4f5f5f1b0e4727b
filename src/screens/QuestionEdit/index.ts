export { QuestionEditScreen } from './QuestionEditScreen'
