import { useState } from 'react'
import { countDoses, doseLog, doseRows, isScheduled, isStopped, usePlan, type Plan } from '@/entities/medication'
import { DoseCard, unscheduledRow, useDoseActions } from '@/features/take-dose'
import { useNow } from '@/shared/device'
import { t } from '@/shared/i18n'
import { addDays, addMonths, dayOf, formatDay, formatNearDay, groupBy, monthAround } from '@/shared/lib'
import { useLog } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { Button, EmptyState, ListPage, Loading, Note, Stepper, Text, Tiles } from '@/shared/ui'

function History({ medication }: { medication: Plan }) {
  const { open } = useDoseActions()
  const now = useNow()
  const today = dayOf(now)
  const {
    id,
    medication: { name },
    stopDay: stopDate,
  } = medication
  const [month, setMonth] = useState(() =>
    monthAround(stopDate && isStopped(medication, today) ? addDays(stopDate, -1) : today),
  )
  const range = { from: month.from, to: month.to < today ? month.to : today }
  const marks = useLog(doseLog, { parentIds: [id], ...range })
  const rows = marks ? doseRows(medication, marks, range) : []
  const { taken, skipped, unmarked } = countDoses(rows, now)
  const scheduled = isScheduled(medication)
  const tiles = [
    { label: 'Taken', figure: taken },
    { label: 'Skipped', figure: skipped },
    { label: 'Not marked', figure: unmarked },
  ]

  return (
    <ListPage
      header={
        <>
          <Text role='heading' variant='title'>
            {name}
          </Text>
          <Stepper
            previous={t('dates.previousMonth')}
            next={t('dates.nextMonth')}
            atEnd={month.to >= today}
            onStep={by => setMonth(monthAround(addMonths(month.from, by)))}
          >
            <Text variant='strong' centered aria-live='polite'>
              {formatDay(month.from, 'month')}
            </Text>
          </Stepper>
          {marks && <Tiles tiles={scheduled ? tiles : tiles.slice(0, 1)} />}
          <Button
            look='outlined'
            icon='plus'
            label={scheduled ? 'Add another dose' : 'Add a dose'}
            onPress={() => open(unscheduledRow(medication, range.to))}
          />
        </>
      }
      groups={[...groupBy(rows, ({ day }) => day)]
        .reverse()
        .map(([day, items]) => ({ title: formatNearDay(day, today), items }))}
      renderItem={row => <DoseCard row={row} now={now} />}
      empty={marks ? <EmptyState icon='clock' title='No doses in this month' /> : <Loading label='Reading doses' />}
      footer={<Note>{unmarked > 0 && 'Not marked does not mean missed. Tap a dose to fill it in or correct it.'}</Note>}
    />
  )
}

export function MedicationHistoryScreen({ route }: ScreenProps<'MedicationHistory'>) {
  const medication = usePlan(route.params.id)
  return medication && <History medication={medication} />
}
