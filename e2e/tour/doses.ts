export const DOSE_LEGS = {}
