import { useTemperatures } from '@/entities/measurement'
import { useState } from 'react'
import {
  CallButton,
  FeverBanner,
  glanceFacts,
  KeyFacts,
  medicationGroups,
  TeamCallButtons,
  useRecentLogs,
  useTeamNumbers,
  useTreatmentSources,
  WhenToCall,
} from '@/features/call-team'
import { t } from '@/shared/i18n'
import type { ScreenProps } from '@/shared/routes'
import { Button, ListPage, Section, SectionHeading, Stack, useOnceShown } from '@/shared/ui'
import { MissingNumber } from './MissingNumber'
import { ReportCard } from './ReportCard'

export function CallTeamScreen({ navigation }: ScreenProps<'CallTeam'>) {
  const { others } = useTeamNumbers()
  const sources = useTreatmentSources()
  const temperatures = useTemperatures()
  const [readings, setReadings] = useState(0)
  const ready = sources && temperatures
  const topIsShown = useOnceShown(Boolean(ready))
  const logs = useRecentLogs(topIsShown)
  const handleEdit = () => navigation.navigate('TeamEdit')

  const handleLog = () => {
    // The page starts afresh at its top, so that any warning and the numbers are in view on return.
    setReadings(readings + 1)
    navigation.push('MeasurementEdit', { measure: 'temperature' })
  }

  const header = (
    <>
      {temperatures && <FeverBanner temperatures={temperatures} />}
      <TeamCallButtons />
      <MissingNumber onAdd={handleEdit} />
      {ready && (
        <>
          <Stack gap='sm'>
            <SectionHeading title={t('team.nurseWillAsk')} />
            <KeyFacts facts={glanceFacts(sources, temperatures)} />

            <Button look='outlined' icon='thermometer' label={t('team.logTemperature')} onPress={handleLog} />
            <Button
              look='outlined'
              icon='credit-card'
              label={t('team.emergencyCard')}
              onPress={() => navigation.navigate('EmergencyCard')}
            />
            <Button look='plain' icon='edit-2' label={t('team.editDetails')} onPress={handleEdit} />
          </Stack>
          <WhenToCall />
        </>
      )}
    </>
  )

  const doctorsNumbers = (
    <Section title={t('team.doctorsNumbers')}>
      {others.map((number, index) => (
        <CallButton key={index} outlined {...number} />
      ))}
    </Section>
  )

  return (
    <ListPage
      key={readings}
      header={header}
      groups={sources && topIsShown ? [...logs, ...medicationGroups(sources)] : []}
      footer={topIsShown && others.length > 0 ? doctorsNumbers : undefined}
      firstRows={2}
      renderItem={row => <ReportCard row={row} />}
    />
  )
}
