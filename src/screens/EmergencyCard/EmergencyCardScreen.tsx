import { carePlan } from '@/entities/care-plan'
import { EmergencyCard } from '@/features/call-team'
import { usePrint } from '@/features/print-document'
import { useEditButton } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { useSingle } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { Banner, Button, Page } from '@/shared/ui'

export function EmergencyCardScreen({ navigation }: ScreenProps<'EmergencyCard'>) {
  const print = usePrint()
  const { patientName } = useSingle(carePlan)
  const handleEdit = () => navigation.navigate('EmergencyCardEdit')
  useEditButton(handleEdit)

  return (
    <Page>
      {!patientName && (
        <Banner tone='brand' icon='credit-card' title={t('team.cardEmpty')}>
          <Button label={t('team.fillCard')} onPress={handleEdit} />
        </Banner>
      )}
      <EmergencyCard
        actions={(build, language) => (
          <Button look='outlined' icon='printer' label={t('team.printCard')} onPress={() => print(build, language)} />
        )}
      />
    </Page>
  )
}
