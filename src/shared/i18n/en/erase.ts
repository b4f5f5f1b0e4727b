export const erase = {
  title: 'Delete all my data',
} as const
