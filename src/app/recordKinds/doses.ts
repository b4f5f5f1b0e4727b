export const DOSE_KINDS = []
