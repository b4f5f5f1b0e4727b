import { MeasurementRow, measurements, MEASURES } from '@/entities/measurement'
import { SymptomRow, useSymptomTypes } from '@/entities/symptom'
import { sortBy } from '@/shared/lib'
import { useLog } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { Button, Columns, Section, TabList } from '@/shared/ui'
import { NamelessEntries, useNamelessIds } from './NamelessEntries'

export function SymptomListScreen() {
  const router = useRouter()
  const types = useSymptomTypes()
  const readings = useLog(measurements, { newest: 1 })
  const current = types.filter(({ inCheckIn }) => inCheckIn)
  const past = types.filter(({ inCheckIn }) => !inCheckIn)
  const namelessIds = useNamelessIds()
  const empty = types.length + namelessIds.length === 0 && readings?.length === 0

  const logButtons = (['temperature', 'weight'] as const).map(measure => (
    <Button
      key={measure}
      look={empty ? 'plain' : 'outlined'}
      icon={MEASURES[measure].icon}
      label={empty ? `Log ${measure}` : MEASURES[measure].name}
      aria-label={`Log ${measure}`}
      onPress={() => router.navigate('MeasurementEdit', { measure })}
    />
  ))

  return (
    <TabList
      addLabel='Add symptom'
      onAdd={() => router.navigate('SymptomEntryEdit', {})}
      prompt={{ when: empty, icon: 'activity', title: 'Note a symptom to see how it changes', more: logButtons }}
      header={
        <>
          {namelessIds.length > 0 && <NamelessEntries ids={namelessIds} />}
          <Button icon='check-circle' label='Check in' large onPress={() => router.navigate('CheckIn')} />
          <Columns fitted>{logButtons}</Columns>
        </>
      }
      groups={[
        { title: 'My symptoms', aside: current.length, items: current },
        { title: 'Past symptoms', aside: past.length, items: past },
      ]}
      firstRows={6}
      renderItem={type => <SymptomRow type={type} />}
      footer={
        readings?.length ? (
          <Section title='Measurements'>
            {sortBy(readings, ({ measure }) => measure).map(latest => (
              <MeasurementRow key={latest.measure} latest={latest} />
            ))}
          </Section>
        ) : undefined
      }
    />
  )
}
