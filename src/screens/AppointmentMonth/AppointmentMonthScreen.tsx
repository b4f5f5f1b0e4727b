import { useState } from 'react'
import { AgendaCard, isEvent, MonthCalendar, useAgenda } from '@/features/view-agenda'
import { useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { addMonths, capitalised, formatDay, formatNearDay, groupBy, monthAround } from '@/shared/lib'
import type { ScreenProps } from '@/shared/routes'
import { AddButton, Button, ListPage, Note, Stack, Stepper, Text } from '@/shared/ui'

/** The list under the month holds one day, the days from one on, or them all. */
interface Shown {
  day: string
  listed: 'day' | 'onward' | 'month'
}

export function AppointmentMonthScreen({ route: { params }, navigation }: ScreenProps<'AppointmentMonth'>) {
  const today = useToday()
  const [{ day, listed }, setShown] = useState<Shown>({
    day: params.day ?? today,
    listed: params.day ? 'day' : 'onward',
  })
  const month = monthAround(day)
  const { items } = useAgenda(month)
  const picked = listed === 'day' ? day : undefined
  const events = items.filter(isEvent)
  const shown = picked
    ? items.filter(item => item.day === day)
    : events.filter(item => listed === 'month' || item.day >= day)
  const groups = [...groupBy(shown, item => item.day)].map(([each, ofDay]) => ({
    title: capitalised(formatNearDay(each, today)),
    items: ofDay,
  }))
  const nothing = picked
    ? t('appointments.nothingOn', { day: formatDay(day, 'long') })
    : t(events.length > 0 ? 'appointments.nothingMore' : 'appointments.nothingInMonth')

  return (
    <>
      <ListPage
        header={
          <Stack gap='sm'>
            <Stepper
              previous={t('dates.previousMonth')}
              next={t('dates.nextMonth')}
              onStep={by => setShown({ day: addMonths(month.from, by), listed: 'month' })}
            >
              <Text role='heading' aria-live='polite' variant='heading' centered>
                {capitalised(formatDay(day, 'month'))}
              </Text>
            </Stepper>
            <MonthCalendar
              month={month}
              items={items}
              picked={picked}
              onPick={next => setShown({ day: next, listed: next === picked ? 'month' : 'day' })}
            />
          </Stack>
        }
        groups={groups}
        firstRows={4}
        renderItem={item => <AgendaCard item={item} />}
        empty={
          <Note variant='body' centered>
            {nothing}
          </Note>
        }
        footer={
          events.some(item => !shown.includes(item)) ? (
            <Button
              look='plain'
              label={t('appointments.wholeMonth')}
              onPress={() => setShown({ day, listed: 'month' })}
            />
          ) : undefined
        }
      />
      <AddButton
        label={t('appointments.add')}
        onPress={() => navigation.navigate('AppointmentEdit', { day: picked })}
      />
    </>
  )
}
