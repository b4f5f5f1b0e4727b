export { limitsPassed } from './model/limits'
export { describeUse, readRecentUse, useRecentUse, weeklyCount, type RecentUse } from './model/recentUse'
export { describeTotal } from './model/totals'
