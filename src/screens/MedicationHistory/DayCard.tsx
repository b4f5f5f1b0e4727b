import type { DoseRow, Milestone } from '@/entities/medication'
import { DoseCard } from '@/features/take-dose'
import { t } from '@/shared/i18n'
import { capitalised, dayOf, formatBriefDay, formatDay, joinParts } from '@/shared/lib'
import { Detail, Note, Stack, Text } from '@/shared/ui'

export interface HistoryDay {
  /** The day. */
  id: string
  rows: DoseRow[]
  milestones: Milestone[]
}

/** A day's doses, over any change of the medication that began on it. */
export function DayCard({ id: day, rows, milestones, now }: HistoryDay & { now: number }) {
  const today = dayOf(now)
  return (
    <Stack gap='sm'>
      {rows.length > 0 && (
        <DoseCard
          rows={rows}
          now={now}
          renderSide={color => (
            <>
              <Note variant='caption' color={color}>
                {capitalised(day === today ? t('dates.today') : formatDay(day, 'shortWeekday'))}
              </Note>
              <Text role='heading' variant='strong' centered>
                {formatBriefDay(day, today)}
              </Text>
            </>
          )}
        />
      )}
      {milestones.map(({ text, reason }, index) => (
        <Detail key={index} icon='flag' color='blue'>
          {joinParts([formatBriefDay(day, today), text, reason])}
        </Detail>
      ))}
    </Stack>
  )
}
