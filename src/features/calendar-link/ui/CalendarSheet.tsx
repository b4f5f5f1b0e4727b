import { useState } from 'react'
import { appointments, describeDates } from '@/entities/appointment'
import { describeSchedule, planOf, type Medication } from '@/entities/medication'
import { reminderSettings } from '@/entities/reminder'
import { useToday, type PhoneCalendar } from '@/shared/device'
import { t } from '@/shared/i18n'
import { joinParts } from '@/shared/lib'
import { useRecord, useSingle } from '@/shared/records'
import { Banner, Button, Card, Fact, InstantField, PickerField, Sheet, Stack, SwitchRow, type Close } from '@/shared/ui'
import { medicationItem, type CalendarItem } from '../model/items'
import type { Placement } from '../model/wantedEvents'
import { calendarOptions } from './useCalendarAccess'
import { useMissingTimes } from './useMissingTimes'

export interface SheetAnswer extends Required<Placement> {
  /** The medication with the times that the sheet asked for. */
  timed?: Medication
}

interface CalendarSheetProps {
  items: CalendarItem[]
  calendars: PhoneCalendar[]
  suggested: SheetAnswer
  onClose: Close<SheetAnswer>
}

const oneALine = (texts: readonly string[]) => joinParts([...new Set(texts)], '\n')

export function CalendarSheet({ items, calendars, suggested, onClose }: CalendarSheetProps) {
  const today = useToday()
  const { notifies } = useSingle(reminderSettings)
  const [placement, setPlacement] = useState(suggested)
  const [refused, setRefused] = useState(false)
  const place = (changed: Partial<SheetAnswer>) => setPlacement(current => ({ ...current, ...changed }))

  const only = items.length === 1 ? items[0] : undefined
  const appointment = useRecord(appointments, only?.id)
  const missing = useMissingTimes(only?.plan, today, refused)
  const incomplete = missing !== undefined && !missing.timed
  const plan = only?.plan && missing?.timed ? planOf(missing.timed, only.plan.context) : only?.plan
  const events = (plan ? [medicationItem(plan, today)] : items).flatMap(item =>
    item.events({ ...placement, from: today }),
  )
  const nothingLeft = events.length === 0 && !incomplete
  const account = calendars.find(({ id }) => id === placement.calendarId)?.account ?? ''

  return (
    <Sheet title={t('calendar.add')} onClose={onClose}>
      <Stack>
        {missing?.fields}
        {only?.single && <InstantField value={placement.startsAt} onChange={startsAt => place({ startsAt })} />}
        <PickerField
          label={t('calendar.title')}
          hint={t('calendar.account', { account })}
          options={calendarOptions(calendars)}
          value={placement.calendarId}
          onChange={calendarId => place({ calendarId })}
        />
        <SwitchRow
          label={t('calendar.includeDetails')}
          hint={t('calendar.includeDetailsHint')}
          value={placement.details}
          onChange={details => place({ details })}
        />
        {events.length > 0 && (
          <Card accent>
            <Fact label={t('calendar.shownAs')}>{oneALine(events.map(({ title }) => title))}</Fact>
            <Fact label={t('calendar.eachDose')}>{plan && describeSchedule(plan, today)}</Fact>
            <Fact label={t('calendar.eachDate')}>{appointment && describeDates(appointment)}</Fact>
            <Fact label={t('calendar.forItems')}>{only ? undefined : oneALine(items.map(({ name }) => name))}</Fact>
          </Card>
        )}
        {nothingLeft && (
          <Banner
            title={t(plan ? 'calendar.noDosesTitle' : 'calendar.noDatesTitle')}
            message={t(plan ? 'calendar.noDosesMessage' : 'calendar.noDatesMessage')}
          />
        )}
        {notifies && !nothingLeft && items.some(item => item.plan && !item.plan.medication.atClinic) && (
          <Banner icon='bell' title={t('calendar.ringsTwiceTitle')} message={t('calendar.ringsTwiceMessage')} />
        )}
        <Button
          label={t('common.add')}
          disabled={nothingLeft}
          onPress={() => (incomplete ? setRefused(true) : onClose({ ...placement, timed: missing?.timed }))}
        />
      </Stack>
    </Sheet>
  )
}
