import { describeDates, describeRule, keptSessions, type Appointment } from '@/entities/appointment'
import { useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { useRecords } from '@/shared/records'
import { MonthGrid } from '@/shared/recurrence'
import { Card, Detail, Note, Text } from '@/shared/ui'
import { describeFollowers } from '../model/followers'

interface DatesPreviewProps {
  appointment: Pick<Appointment, 'id' | 'sessions' | 'repeat'>
  /** A day of the month to show first. */
  around?: string
}

/** Says a series back, in words and on a month, with the medications that follow it. */
export function DatesPreview({ appointment, around }: DatesPreviewProps) {
  const records = useRecords()
  const today = useToday()
  const days = keptSessions(appointment).map(({ day }) => day)
  const opening = around ?? days.find(day => day >= today) ?? days.at(-1) ?? today
  return (
    <Card accent testID='dates-preview'>
      <Note variant='strong' color='text'>
        {describeRule(appointment)}
      </Note>
      <Text>{describeDates(appointment)}</Text>
      <Detail icon='pill' color='text'>
        {describeFollowers(records, appointment)}
      </Detail>
      <MonthGrid
        key={opening.slice(0, 7)}
        opening={opening}
        daysIn={({ from, to }) => days.filter(day => day >= from && day <= to)}
        describe={words => (words.days ? t('appointments.daysInMonth', words) : t('appointments.noneInMonth', words))}
      />
    </Card>
  )
}
