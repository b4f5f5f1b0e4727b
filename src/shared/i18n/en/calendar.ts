export const calendar = {
  linkRecords: 'calendar links',
} as const
