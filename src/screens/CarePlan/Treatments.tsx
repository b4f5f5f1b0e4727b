import { APPOINTMENT_LOOKS } from '@/entities/appointment'
import { useTreatmentHistory } from '@/features/summarise-treatment'
import { t } from '@/shared/i18n'
import { useRouter } from '@/shared/routes'
import { Button, Detail, Icon, Note, RecordCard, Row, Section, Text } from '@/shared/ui'

const SOURCES = {
  course: { screen: 'Course', icon: 'repeat', hue: 'teal' },
  appointment: { screen: 'Appointment', ...APPOINTMENT_LOOKS.radiation },
  treatment: { screen: 'TreatmentEdit', ...APPOINTMENT_LOOKS.procedure },
} as const

export function Treatments() {
  const router = useRouter()
  const history = useTreatmentHistory()
  return (
    <Section title={t('carePlan.treatments')}>
      {history.map(({ id, source, title, status, about, changes }) => {
        const { screen, icon, hue } = SOURCES[source]
        return (
          <RecordCard key={id} testID='treatment' bar={hue} onPress={() => router.navigate(screen, { id })}>
            <Row>
              <Icon name={icon} color={hue} />
              <Text variant='strong'>{title}</Text>
            </Row>
            <Note color='text'>{status}</Note>
            <Note numberOfLines={3}>{about}</Note>
            {changes.map((change, index) => (
              <Detail key={index} icon='corner-down-right'>
                {change}
              </Detail>
            ))}
          </RecordCard>
        )
      })}
      <Note variant='body'>{history.length === 0 && t('carePlan.treatmentsHint')}</Note>
      <Button
        look='outlined'
        icon='plus'
        label={t('carePlan.addTreatment')}
        onPress={() => router.navigate('TreatmentEdit', {})}
      />
    </Section>
  )
}
