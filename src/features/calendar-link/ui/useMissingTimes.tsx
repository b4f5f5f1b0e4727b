import { useState } from 'react'
import {
  dosesPerDay,
  DoseTimesField,
  formatAmount,
  timesProblem,
  untimedLines,
  weekdaysProblem,
  withTiming,
  type Line,
  type Plan,
} from '@/entities/medication'
import { t } from '@/shared/i18n'
import { groupBy, joinParts, listInWords } from '@/shared/lib'
import { WeekdaysField } from '@/shared/recurrence'
import { Stack, Text } from '@/shared/ui'

interface Timing {
  weekdays: number[]
  times: string[]
}

const amountsOf = (lines: readonly Line[]) => [
  ...new Set(lines.flatMap(({ doses }) => doses.map(({ amount }) => formatAmount(amount)))),
]

/** The steps of a taper follow one another with as many doses a day, so they are asked about once. */
function inGroups(plan: Plan, today: string): Line[][] {
  const untimed = untimedLines(plan, today)
  const dated = plan.lines.filter(({ line }) => untimed.includes(line))
  const groups = groupBy(dated, ({ line, from, until }) => {
    const overlaps = dated.some(other => other.line !== line && other.from < until && from < other.until)
    return overlaps || line.days.kind === 'perWeek' || amountsOf([line]).length > 1 ? line : line.doses.length
  })
  return [...groups.values()].map(group => group.map(({ line }) => line))
}

/** Asks for the weekdays and times that a medication's lines leave open. Nothing when there are none to ask for. */
export function useMissingTimes(plan: Plan | undefined, today: string, showErrors: boolean) {
  const [entered, setEntered] = useState<Record<number, Timing>>({})
  const groups = plan ? inGroups(plan, today) : []
  if (!plan || groups.length === 0) {
    return undefined
  }

  const answers = groups.map((lines, index) => {
    const [line] = lines as [Line]
    const { weekdays = [], times: chosen = [] } = entered[index] ?? {}
    const times = Array.from({ length: dosesPerDay(line, weekdays) }, (_, dose) => chosen[dose] ?? '')
    const problems = {
      weekdays: line.days.kind === 'perWeek' ? weekdaysProblem(line.days.count, weekdays) : undefined,
      times: timesProblem(times),
    }
    return { line, lines, timing: { weekdays, times }, problems }
  })

  const fields = answers.map(({ line, lines, timing, problems }, index) => {
    const set = (changed: Partial<Timing>) => setEntered(all => ({ ...all, [index]: { ...timing, ...changed } }))
    const errors = showErrors ? problems : undefined
    const inOrder = line.doses.map(({ amount }) => formatAmount(amount))
    return (
      <Stack key={index} testID='missing-times'>
        <Text variant='strong'>
          {groups.length > 1
            ? t('calendar.whenAreTaken', { amounts: listInWords(amountsOf(lines)) })
            : t('calendar.whenTaken')}
        </Text>
        {line.days.kind === 'perWeek' && (
          <WeekdaysField value={timing.weekdays} onChange={weekdays => set({ weekdays })} error={errors?.weekdays} />
        )}
        <DoseTimesField
          value={timing.times}
          hint={new Set(inOrder).size > 1 ? t('calendar.inOrder', { amounts: joinParts(inOrder, ', ') }) : undefined}
          error={errors?.times}
          onChange={times => set({ times })}
        />
      </Stack>
    )
  })

  const complete = answers.every(({ problems }) => !problems.weekdays && !problems.times)
  const timed = complete
    ? answers
        .flatMap(({ lines, timing }) => lines.map(line => ({ line, timing })))
        .reduce((medication, { line, timing }) => withTiming(medication, line, timing), plan.medication)
    : undefined
  return { fields, timed }
}
