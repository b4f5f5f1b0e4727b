export const doseChart = {} as const
