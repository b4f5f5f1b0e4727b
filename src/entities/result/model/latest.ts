import { useToday } from '@/shared/device'
import { useAll, useLog } from '@/shared/records'
import { labTests, testNames, type LabTest, type TestKey } from './labTest'
import { labResults, type LabResult } from './result'

const BLOOD_COUNT: TestKey[] = ['neutrophils', 'whiteCells', 'platelets', 'hemoglobin']

/** The latest result of each part of a blood count, neutrophils first. Each has its own day, never a future one. */
export function useLatestBloodCount(): { test: LabTest; result: LabResult }[] | undefined {
  const all = useAll(labTests)
  const tests = BLOOD_COUNT.flatMap(key => all.filter(test => testNames.meaningOf(test) === key))
  const latest = useLog(labResults, { parentIds: tests.map(({ id }) => id), to: useToday(), newest: 1 })
  return (
    latest && tests.flatMap(test => latest.filter(each => each.testId === test.id).map(result => ({ test, result })))
  )
}
