import { at } from './dates'

export const DOSE_FIELDS = {
  supplies: [
    {
      id: 'cycle',
      unit: 'tablet',
      strength: { value: 5, upTo: 10, combinedWith: [325], unit: 'other', otherUnit: 'Private unit' },
      count: 27.5,
      since: at,
      noticeDays: 7,
      noticeCount: 4,
      lastRefill: 28,
    },
  ],
}
