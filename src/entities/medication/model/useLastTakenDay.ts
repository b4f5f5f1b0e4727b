import { useToday } from '@/shared/device'
import { useLog } from '@/shared/records'
import { doseLog } from './doseLog'

/** Enough to reach back past a cycle's worth of skipped doses. */
const LOOKBACK = 60

/** The latest day whose planned dose of any of these medications was taken: empty if none, nothing while it is read. */
export function useLastTakenDay(medicationIds: readonly string[]): string | undefined {
  const logs = useLog(doseLog, { parentIds: medicationIds, to: useToday(), newest: LOOKBACK })
  return logs && (logs.findLast(({ taken, answers }) => taken && answers)?.day ?? '')
}
