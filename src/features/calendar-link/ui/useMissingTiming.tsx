import { useState } from 'react'
import {
  dosesPerDay,
  DoseTimesField,
  timesProblem,
  untimedLines,
  weekdaysProblem,
  withTiming,
  type Plan,
} from '@/entities/medication'
import { useToday } from '@/shared/device'
import { WeekdaysField } from '@/shared/recurrence'
import { Text } from '@/shared/ui'

/** Asks for the weekdays and times that a plain frequency leaves open. Nothing when there are none to ask for. */
export function useMissingTiming(medication: Plan | undefined, showErrors: boolean) {
  const [weekdays, setWeekdays] = useState<number[]>([])
  const [chosenTimes, setTimes] = useState<string[]>([])
  const today = useToday()
  const [line] = medication ? untimedLines(medication, today) : []
  if (!medication || !line) {
    return undefined
  }

  const asksWeekdays = line.days.kind === 'perWeek'
  const times = Array.from({ length: dosesPerDay(line, weekdays) }, (_, index) => chosenTimes[index] ?? '')
  const problems = {
    weekdays: line.days.kind === 'perWeek' ? weekdaysProblem(line.days.count, weekdays) : undefined,
    times: timesProblem(times),
  }
  const errors = showErrors ? problems : undefined

  return {
    schedule:
      problems.weekdays || problems.times ? undefined : withTiming(medication.medication, line, { weekdays, times }),
    fields: (
      <>
        <Text variant='strong'>When is it taken?</Text>
        {asksWeekdays && <WeekdaysField value={weekdays} onChange={setWeekdays} error={errors?.weekdays} />}
        <DoseTimesField value={times} onChange={setTimes} error={errors?.times} />
      </>
    ),
  }
}
