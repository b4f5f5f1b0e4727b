import { useState } from 'react'
import { describeSchedule, planOf, type Medication } from '@/entities/medication'
import { useToday, type PhoneCalendar } from '@/shared/device'
import { Banner, Button, Card, Fact, InstantField, PickerField, Sheet, Stack, SwitchRow, type Close } from '@/shared/ui'
import type { Placement } from '../model/events'
import { medicationSubject, type Subject } from '../model/subjects'
import { calendarOptions } from './useCalendarAccess'
import { useMissingTiming } from './useMissingTiming'

export type SheetAnswer = Placement & { schedule?: Medication }

interface CalendarSheetProps {
  subjects: [Subject, ...Subject[]]
  calendars: PhoneCalendar[]
  suggested: Placement
  onClose: Close<SheetAnswer>
}

/** Calendars sync to work and family accounts, so the user sees where an event goes and what it says first. */
export function CalendarSheet({ subjects, calendars, suggested, onClose }: CalendarSheetProps) {
  const today = useToday()
  const [placement, setPlacement] = useState(suggested)
  const [refused, setRefused] = useState(false)
  const place = (changed: Partial<Placement>) => setPlacement(current => ({ ...current, ...changed }))

  const only = subjects.length === 1 ? subjects[0] : undefined
  const timing = useMissingTiming(only?.scheduled, refused)
  const incomplete = timing !== undefined && !timing.schedule
  const medication = only?.scheduled && planOf(timing?.schedule ?? only.scheduled.medication, only.scheduled.context)
  const events = (medication ? [medicationSubject(medication)] : subjects).flatMap(subject =>
    subject.events({ ...placement, from: today }),
  )
  const nothingLeft = events.length === 0 && !incomplete

  return (
    <Sheet title='Add to calendar' onClose={onClose}>
      <Stack>
        {timing?.fields}
        {only && !medication && <InstantField value={placement.startsAt} onChange={startsAt => place({ startsAt })} />}
        <PickerField
          label='Calendar'
          hint={`Account: ${calendars.find(({ id }) => id === placement.calendarId)?.account}`}
          options={calendarOptions(calendars)}
          value={placement.calendarId}
          onChange={calendarId => place({ calendarId })}
        />
        <SwitchRow
          label='Include details'
          hint='Anyone who can see this calendar could read them.'
          value={placement.details}
          onChange={details => place({ details })}
        />
        {events.length > 0 && (
          <Card accent>
            <Fact label='Shown in the calendar as'>{[...new Set(events.map(({ title }) => title))].join('\n')}</Fact>
            <Fact label='A reminder for each dose from today'>{medication && describeSchedule(medication, today)}</Fact>
            <Fact label='For'>{only ? undefined : subjects.map(({ name }) => name).join('\n')}</Fact>
          </Card>
        )}
        {nothingLeft && (
          <Banner title='No doses are left to remind you of' message='It is stopped, paused or finished.' />
        )}
        <Button
          label='Add'
          disabled={nothingLeft}
          onPress={() => (incomplete ? setRefused(true) : onClose({ ...placement, schedule: timing?.schedule }))}
        />
      </Stack>
    </Sheet>
  )
}
