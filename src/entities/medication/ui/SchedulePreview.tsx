import { memo } from 'react'
import { useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { MonthGrid } from '@/shared/recurrence'
import { Card, Text } from '@/shared/ui'
import type { Plan } from '../model/plan'
import { dosesBetween, isScheduled, lastDoseDay, nextDoseDay } from '../model/schedule'
import { describeLines, describeSpan } from '../model/words'

interface PreviewProps {
  plan: Plan
  on?: string
}

export function ScheduleMonth({ plan, on }: PreviewProps) {
  const today = useToday()
  const opening = on ?? nextDoseDay(plan, today) ?? lastDoseDay(plan) ?? today
  return (
    <MonthGrid
      key={opening.slice(0, 7)}
      opening={opening}
      daysIn={month => dosesBetween(plan, month).map(({ day }) => day)}
      describe={words => (words.days ? t('schedule.daysInMonth', words) : t('schedule.noneInMonth', words))}
    />
  )
}

/** Says a schedule back as it stands on a day, in sentences and on a month. */
export const SchedulePreview = memo(function SchedulePreview({
  plan,
  on,
  withMonth = true,
}: PreviewProps & { withMonth?: boolean }) {
  const today = useToday()
  return (
    <Card accent testID='schedule-preview'>
      {describeLines(plan, on ?? today).map((sentence, index) => (
        <Text key={index} variant='strong'>
          {sentence}
        </Text>
      ))}
      <Text>{describeSpan(plan)}</Text>
      {withMonth && isScheduled(plan) && <ScheduleMonth plan={plan} on={on} />}
    </Card>
  )
})
