import { MeasurementRow, measurements } from '@/entities/measurement'
import { SymptomRow, useSymptomTypes } from '@/entities/symptom'
import { useHasRecords } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { Button, Section, TabList } from '@/shared/ui'

export function SymptomListScreen() {
  const router = useRouter()
  const types = useSymptomTypes()
  const measured = useHasRecords(measurements)
  const current = types.filter(({ inCheckIn }) => inCheckIn)
  const past = types.filter(({ inCheckIn }) => !inCheckIn)

  return (
    <TabList
      addLabel='Add symptom'
      onAdd={() => router.navigate('SymptomEntryEdit', {})}
      prompt={{
        when: types.length === 0 && !measured,
        icon: 'activity',
        title: 'Note a symptom to see how it changes',
        more: (
          <>
            <Button
              look='plain'
              icon='thermometer'
              label='Log temperature'
              onPress={() => router.navigate('MeasurementEdit', { measure: 'temperature' })}
            />
            <Button
              look='plain'
              icon='scales'
              label='Log weight'
              onPress={() => router.navigate('MeasurementEdit', { measure: 'weight' })}
            />
          </>
        ),
      }}
      header={<Button icon='check-circle' label='Check in' large onPress={() => router.navigate('CheckIn')} />}
      groups={[
        { title: 'My symptoms', aside: current.length, items: current },
        { title: 'Past symptoms', aside: past.length, items: past },
      ]}
      renderItem={type => <SymptomRow type={type} />}
      footer={
        <Section title='Measurements'>
          <MeasurementRow measure='temperature' />
          <MeasurementRow measure='weight' />
        </Section>
      }
    />
  )
}
