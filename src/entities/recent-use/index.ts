export { limitsPassed } from './model/limits'
export { describeUse, useRecentUse } from './model/recentUse'
export { describeTotal } from './model/totals'
