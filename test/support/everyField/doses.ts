export const DOSE_FIELDS = {}
