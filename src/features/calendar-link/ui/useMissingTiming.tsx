import { useState } from 'react'
import {
  dosesPerDay,
  DoseTimesField,
  lacksTiming,
  timesProblem,
  WeekdaysField,
  weekdaysProblem,
  type Medication,
  type Schedule,
} from '@/entities/medication'
import { Text } from '@/shared/ui'

/** Asks for the weekdays and times that a plain frequency leaves open. Nothing when there are none to ask for. */
export function useMissingTiming(medication: Medication | undefined, showErrors: boolean) {
  const [weekdays, setWeekdays] = useState<number[]>([])
  const [chosenTimes, setTimes] = useState(medication?.schedule?.times ?? [])
  if (!medication || !lacksTiming(medication)) {
    return undefined
  }

  const { frequency } = medication
  const asksWeekdays = frequency.period === 'week' && !medication.schedule?.days
  const days: Schedule['days'] = asksWeekdays ? { kind: 'weekdays', weekdays } : medication.schedule?.days
  const times = Array.from({ length: dosesPerDay(frequency, days) }, (_, index) => chosenTimes[index] ?? '')
  const problems = {
    weekdays: asksWeekdays ? weekdaysProblem(frequency, weekdays) : undefined,
    times: timesProblem(times),
  }
  const errors = showErrors ? problems : undefined

  return {
    schedule: problems.weekdays || problems.times ? undefined : { days, times: [...times].sort() },
    fields: (
      <>
        <Text variant='strong'>When is it taken?</Text>
        {asksWeekdays && <WeekdaysField value={weekdays} onChange={setWeekdays} error={errors?.weekdays} />}
        <DoseTimesField value={times} onChange={setTimes} error={errors?.times} />
      </>
    ),
  }
}
