import { useLayoutEffect, useMemo, useState } from 'react'
import { symptomTypes } from '@/entities/symptom'
import { createCheckIn } from '@/features/log-symptom'
import { t } from '@/shared/i18n'
import { useAll, useServices } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { Button, Fold, ListPage, Note, Stack } from '@/shared/ui'
import { SeverityButtons } from './SeverityButtons'
import { SymptomChips } from './SymptomChips'

export function CheckInScreen({ navigation }: ScreenProps<'CheckIn'>) {
  const services = useServices()
  const [checkIn] = useState(() => createCheckIn(services))
  const types = useAll(symptomTypes)
  const asked = useMemo(() => types.filter(({ inCheckIn }) => inCheckIn), [types])

  // In the header, no notice can ever be where Done is.
  useLayoutEffect(
    () =>
      navigation.setOptions({
        headerRight: () => <Button look='plain' label={t('common.done')} onPress={() => navigation.goBack()} />,
      }),
    [navigation],
  )

  return (
    <ListPage
      groups={[{ title: t('symptoms.howBad'), aside: t('symptoms.scaleInBrief'), items: asked }]}
      firstRows={5}
      renderItem={type => <SeverityButtons type={type} checkIn={checkIn} />}
      empty={<Note variant='body'>{t('symptoms.firstCheckIn')}</Note>}
      footer={
        <Stack>
          <Fold icon='plus' label={t('symptoms.addToCheckIn')} wanted={asked.length === 0}>
            <SymptomChips types={types} />
          </Fold>
        </Stack>
      }
    />
  )
}
