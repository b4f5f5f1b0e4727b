export const measurements = {
  records: 'measurements',
} as const
