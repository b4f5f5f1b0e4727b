export const doses = {
  history: 'History',
} as const
