import { mayHaveEvents } from '@/entities/calendar-event'
import { reminderSettings } from '@/entities/reminder'
import { useTextRoom } from '@/shared/device'
import { t } from '@/shared/i18n'
import { dayOf, formatNearInstant, sortBy } from '@/shared/lib'
import { useRecords, type Services } from '@/shared/records'
import {
  Button,
  Card,
  Columns,
  Detail,
  Disc,
  IconButton,
  Note,
  Row,
  Section,
  Stack,
  Text,
  useDialogs,
} from '@/shared/ui'
import { itemOf } from '../model/items'
import { linksInState, stillRings, type LinkState } from '../model/linkState'
import { nextStart } from '../model/rings'
import { inDialogTurn } from './inDialogTurn'
import { useCalendarWrites } from './useCalendarWrites'
import { useCalendarFact } from './useLinkState'

/** Soonest first. */
function entriesIn(services: Services, ...states: LinkState[]) {
  const { records, device } = services
  const now = device.clock.now()
  const entries = linksInState(services, ...states).flatMap(link => {
    const { id, events, written } = link
    const item = itemOf(services, id)
    const next = events && written && nextStart(events, written.timeZone, now)
    const twice = records.single(reminderSettings).notifies && item?.plan && !item.plan.medication.atClinic
    const when = next ? t('calendar.next', { when: formatNearInstant(next, dayOf(now), 'full') }) : undefined
    const [held, rings] = [mayHaveEvents(link), stillRings(link, now)]
    return item ? { id, name: item.name, icon: item.icon, held, rings, next, when, twice } : []
  })
  return sortBy(entries, ({ next }) => next ?? Infinity)
}

type Entry = ReturnType<typeof entriesIn>[number]

function OutdatedCard({ id, name, held, rings }: Entry) {
  const records = useRecords()
  const { update, remove } = useCalendarWrites()
  const silent = held ? 'calendar.outOfDate' : 'calendar.notYetAdded'
  return (
    <Card bar='warning' testID='outdated-reminder'>
      <Text variant='strong'>{name}</Text>
      <Note>{t(rings ? 'calendar.ringsAsBefore' : silent)}</Note>
      <Columns fitted>
        <Button
          label={t(held ? 'calendar.updateBriefly' : 'common.add')}
          aria-label={t(held ? 'calendar.update' : 'calendar.add')}
          onPress={() => inDialogTurn(records, () => update([id]))}
        />
        <Button
          look='outlined'
          label={t('common.remove')}
          aria-label={t('common.removeItem', { item: name })}
          onPress={() => remove([id])}
        />
      </Columns>
    </Card>
  )
}

/** What the calendar has wrong or lacks, until the user settles it. */
export function OutdatedList() {
  const entries = useCalendarFact(services => entriesIn(services, 'outdated', 'waiting'))
  return entries.length > 0 ? (
    <Section title={t('calendar.outdatedHeading')} aside={entries.length}>
      {entries.map(entry => (
        <OutdatedCard key={entry.id} {...entry} />
      ))}
    </Section>
  ) : null
}

function CurrentCard({ id, name, icon, when, twice }: Entry) {
  const { cramped } = useTextRoom()
  const { confirm } = useDialogs()
  const { remove } = useCalendarWrites()

  const handleRemove = async () => {
    if (await confirm({ title: t('calendar.removeOneTitle'), message: name, yes: t('calendar.remove') })) {
      await remove([id])
    }
  }

  return (
    <Card testID='calendar-reminder'>
      <Row gap='md'>
        {!cramped && <Disc icon={icon} hue='slate' size={40} />}
        <Stack gap='xs' grow>
          <Text variant='strong'>{name}</Text>
          <Note>{when}</Note>
        </Stack>
        <IconButton icon='x' color='quiet' label={t('common.removeItem', { item: name })} onPress={handleRemove} />
      </Row>
      <Detail icon='bell' color='warning'>
        {twice ? t('calendar.ringsBothWays') : undefined}
      </Detail>
    </Card>
  )
}

/** The events that are right, and still to come. */
export function CurrentList() {
  const entries = useCalendarFact(services => entriesIn(services, 'current').filter(({ rings }) => rings))
  return (
    <Section title={t('calendar.currentHeading')}>
      {entries.map(entry => (
        <CurrentCard key={entry.id} {...entry} />
      ))}
      {entries.length === 0 && <Note variant='body'>{t('calendar.howToAdd')}</Note>}
    </Section>
  )
}

export function useCalendarNeedsCare(): boolean {
  return useCalendarFact(services => linksInState(services, 'outdated', 'waiting', 'deleted', 'leftover').length > 0)
}
