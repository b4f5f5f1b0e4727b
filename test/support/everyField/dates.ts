export const at = '2027-03-01T08:30:00.000Z'
export const day = '2027-03-01'
