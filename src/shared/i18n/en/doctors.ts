export const doctors = {
  records: 'doctors',
} as const
