export const questions = {
  records: 'questions',
  suggested: 'Suggested questions',
} as const
