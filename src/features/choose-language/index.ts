export { followLanguage } from './model/language'
export { LanguageRow } from './ui/LanguageRow'
