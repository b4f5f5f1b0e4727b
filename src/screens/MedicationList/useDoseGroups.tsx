import { useState } from 'react'
import { isStopped, nextDoseDay, type DoseRow, type Plan } from '@/entities/medication'
import { doseGroups, GroupCard, type TodaysDoses } from '@/features/take-dose'
import { t } from '@/shared/i18n'
import { addDays, capitalised, dayOf, formatBriefDay } from '@/shared/lib'
import { Button, Card, Detail, Text, type ListGroup } from '@/shared/ui'
import { unscheduledItems, type Item } from './items'

function RestDay({ next, today }: { next: string | undefined; today: string }) {
  return (
    <Card>
      <Text>{t('doses.noneToday')}</Text>
      <Detail icon='calendar'>{next && t('schedule.nextDose', { day: formatBriefDay(next, today, 'long') })}</Detail>
    </Card>
  )
}

/** The list's groups for the doses in view. Of a medication's earlier doses, only the latest shows until asked. */
export function useDoseGroups(plans: readonly Plan[], doses: TodaysDoses): ListGroup<Item>[] {
  const [showsAll, setShowsAll] = useState(false)
  const { now, earlier, lastNight } = doses
  const today = dayOf(now)
  const itemsOf = (rows: readonly DoseRow[]): Item[] =>
    doseGroups(rows).map(group => ({ id: group.id, card: <GroupCard group={group} now={now} /> }))

  const shown = earlier.filter(row => showsAll || !earlier.some(({ plan, day }) => plan === row.plan && day > row.day))
  const count = earlier.length - shown.length
  const more = <Button look='plain' label={t('doses.showEarlier', { count })} onPress={() => setShowsAll(true)} />

  const active = plans.filter(plan => !isStopped(plan, today))
  const items = [...itemsOf(doses.today), ...unscheduledItems(active, 'perWeek', today)]
  if (items.length === 0 && active.length > unscheduledItems(active, 'asNeeded', today).length) {
    const [next] = active.map(plan => nextDoseDay(plan, today)).sort()
    items.push({ id: 'none', card: <RestDay next={next} today={today} /> })
  }

  return [
    { title: t('doses.earlier'), items: [...itemsOf(shown), ...(count > 0 ? [{ id: 'more', card: more }] : [])] },
    {
      title: t('doses.lastNight'),
      aside: formatBriefDay(addDays(today, -1), today, 'long'),
      items: itemsOf(lastNight),
    },
    { title: capitalised(t('dates.today')), aside: formatBriefDay(today, today, 'long'), items },
  ]
}
