import { useState } from 'react'
import {
  describeDosing,
  doseLog,
  doseRows,
  isScheduled,
  lastDoseDay,
  milestonesOf,
  usePlan,
  type Plan,
} from '@/entities/medication'
import { extraRow, UnreadDosesBanner, useDoseActions } from '@/features/take-dose'
import { useNow } from '@/shared/device'
import { t } from '@/shared/i18n'
import { addMonths, capitalised, dayOf, formatDay, monthAround } from '@/shared/lib'
import { useLog } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { Button, EmptyState, ListPage, Loading, Note, Stack, Stepper, Text } from '@/shared/ui'
import { DayCard } from './DayCard'
import { MonthFigures } from './MonthFigures'

/** `lastLogged` can lie ahead, when the clock was wrong. Such a dose stays within reach. */
function History({ plan, lastLogged = '' }: { plan: Plan; lastLogged?: string }) {
  const { open } = useDoseActions()
  const now = useNow()
  const today = dayOf(now)
  const [month, setMonth] = useState(() => {
    const latest = [lastDoseDay(plan, today) ?? '', lastLogged].sort()[1]
    return monthAround(latest && latest < today ? latest : today)
  })
  const logs = useLog(doseLog, { parentIds: [plan.id], ...month })
  const rows = logs ? doseRows(plan, logs, month).filter(({ day, logged }) => logged ?? day <= today) : []
  const milestones = rows.length > 0 ? milestonesOf(plan, month).filter(({ day }) => day <= today) : []
  const days = [...new Set([...rows, ...milestones].map(({ day }) => day))].sort().reverse()
  const items = days.map(id => ({
    id,
    rows: rows.filter(({ day }) => day === id),
    milestones: milestones.filter(({ day }) => day === id),
  }))

  const handleAdd = async () => {
    const added = await open(extraRow(plan, today))
    return added && setMonth(monthAround(added.day))
  }

  return (
    <ListPage
      header={
        <>
          <UnreadDosesBanner />
          <Stack gap='xs'>
            <Text role='heading' variant='title'>
              {plan.medication.name}
            </Text>
            <Note>{describeDosing(plan, month.to < today ? month.to : today)}</Note>
          </Stack>
          <Stack gap='sm'>
            <Stepper
              previous={t('dates.previousMonth')}
              next={t('dates.nextMonth')}
              atEnd={month.to >= today && month.to >= lastLogged}
              onStep={by => setMonth(monthAround(addMonths(month.from, by)))}
            >
              <Text variant='heading' centered aria-live='polite'>
                {capitalised(formatDay(month.from, 'month'))}
              </Text>
            </Stepper>
            {rows.length > 0 && <MonthFigures plan={plan} rows={rows} now={now} />}
          </Stack>
          {lastLogged > today && lastLogged > month.to && (
            <Button
              look='plain'
              tone='warning'
              icon='alert-circle'
              label={t('doses.showFuture')}
              onPress={() => setMonth(monthAround(lastLogged))}
            />
          )}
          <Button
            look='outlined'
            icon='plus'
            label={t(isScheduled(plan) ? 'doses.addAnother' : 'doses.log')}
            onPress={handleAdd}
          />
        </>
      }
      groups={[{ title: t('doses.byDay'), items }]}
      firstRows={5}
      renderItem={day => <DayCard {...day} now={now} />}
      empty={logs ? <EmptyState icon='clock' title={t('doses.noneInMonth')} /> : <Loading label={t('doses.reading')} />}
    />
  )
}

export function MedicationHistoryScreen({ route: { params } }: ScreenProps<'MedicationHistory'>) {
  const plan = usePlan(params.id)
  const newest = useLog(doseLog, { parentIds: [params.id], newest: 1 })
  return plan && newest ? <History plan={plan} lastLogged={newest[0]?.day} /> : <Loading label={t('doses.reading')} />
}
