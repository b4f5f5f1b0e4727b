import { useState } from 'react'
import type { DoseRow } from '@/entities/medication'
import { useDevice, useNow } from '@/shared/device'
import { t } from '@/shared/i18n'
import { addDays, dayOf, formatStampTime, stampAt, stampDay, stampTime, type Stamp } from '@/shared/lib'
import { Columns, DayField, FieldFrame, Segments, Stack, Text, TimeField, type FieldProps } from '@/shared/ui'
import { isInfrequent } from '../model/infrequent'
import { plannedStamp, stampsMeant, stampsOn, type When } from '../model/takenTime'
import { useDoseQuestions } from './useDoseQuestions'

/** When a dose was taken. Until a date is picked, a picked time finds its own day, next to the dose. */
export function TakenField({ row, value, onChange, error }: Omit<FieldProps<When>, 'label'> & { row: DoseRow }) {
  const { clock } = useDevice()
  const { whichStamp } = useDoseQuestions()
  const now = useNow()
  const [pickedDay, setPickedDay] = useState<string>()
  const shown = value === 'now' ? stampAt(now) : value
  const day = shown ? stampDay(shown) : (pickedDay ?? row.day)
  const question = t(row.plan.medication.atClinic ? 'doses.whenGiven' : 'doses.whenTaken')

  const planned = plannedStamp(row, now)
  const overdue = isInfrequent(row) && row.day < dayOf(now)
  const offersChoice = !row.logged?.taken && (overdue || (planned && row.day >= addDays(dayOf(now), -1)))
  const choices = [
    { value: 'now', label: t('doses.justNow') },
    ...(planned ? [{ value: planned.at, label: t('doses.asPlanned') }] : []),
  ]

  const settle = (stamps: Stamp[]) => whichStamp(stamps).then(stamp => stamp && onChange(stamp))

  const handleChoice = (choice: string) => {
    setPickedDay(undefined)
    onChange(choice === 'now' ? choice : planned)
  }

  const handleDay = (next: string) => {
    setPickedDay(next)
    return shown && settle(stampsOn([next], stampTime(shown), { shown, now: clock.now() }))
  }

  const handleTime = (time: string) => {
    const known = { shown, now: clock.now() }
    return settle(row.slot && !pickedDay ? stampsMeant(row, time, known) : stampsOn([day], time, known))
  }

  return (
    <Stack gap='sm'>
      <Text variant='strong'>{question}</Text>
      {offersChoice && (
        <Segments
          label={question}
          options={choices}
          value={value === 'now' ? value : value?.at}
          onChange={handleChoice}
        />
      )}
      <FieldFrame error={error}>
        <Columns>
          <DayField label={t('dates.date')} value={day} onChange={handleDay} />
          <TimeField
            label={t('dates.time')}
            value={shown ? stampTime(shown) : row.slot?.time}
            shown={shown && formatStampTime(shown)}
            onChange={handleTime}
          />
        </Columns>
      </FieldFrame>
    </Stack>
  )
}
