export const followUps = {
  records: 'follow-ups',
} as const
