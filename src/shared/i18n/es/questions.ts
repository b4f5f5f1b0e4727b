import type { Translation } from '../catalogue'

export const questions: Translation<'questions'> = {
  records: 'preguntas',
  suggested: 'Preguntas sugeridas',
}
