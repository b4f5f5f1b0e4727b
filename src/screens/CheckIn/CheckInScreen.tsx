import { useState } from 'react'
import { symptomNames, symptomTypes, typeNamed } from '@/entities/symptom'
import { createCheckIn } from '@/features/log-symptom'
import { useAll, useServices } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { Button, Chip, Fold, Note, Page, Row, Stack } from '@/shared/ui'
import { SeverityButtons } from './SeverityButtons'

export function CheckInScreen({ navigation }: ScreenProps<'CheckIn'>) {
  const services = useServices()
  const [checkIn] = useState(() => createCheckIn(services))
  const types = useAll(symptomTypes)
  const asked = types.filter(({ inCheckIn }) => inCheckIn)
  const offered = symptomNames.suggest(types).filter(name => !symptomNames.find(asked, name))

  const handleAdd = (name: string) =>
    services.records.change(change =>
      change.put(symptomTypes, { ...typeNamed(change, name, services.device.clock.now()), inCheckIn: true }),
    )

  return (
    <Page>
      <Stack gap='sm'>
        <Note variant='body'>Tap how bad it is now: 0 is none, 10 is the worst.</Note>
        {asked.map(type => (
          <SeverityButtons key={type.id} type={type} checkIn={checkIn} />
        ))}
      </Stack>
      <Fold icon='plus' label='Add a symptom' wanted={asked.length === 0}>
        <Row wrap>
          {offered.map(name => (
            <Chip key={name} label={name} onPress={() => handleAdd(name)} />
          ))}
          <Chip icon='edit-2' label='Something else' onPress={() => navigation.navigate('SymptomEntryEdit', {})} />
        </Row>
      </Fold>
      <Button label='Done' onPress={() => navigation.goBack()} />
    </Page>
  )
}
