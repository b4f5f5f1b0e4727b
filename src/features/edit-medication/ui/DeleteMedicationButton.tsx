import { DeleteButton } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { useServices } from '@/shared/records'
import { deleteMedication } from '../model/actions'

export function DeleteMedicationButton({ id, leave }: { id: string; leave(): void }) {
  const services = useServices()
  return (
    <DeleteButton
      form={{ leave }}
      question={t('medications.deleteQuestion')}
      message={t('medications.deleteMessage')}
      done={t('medications.deleted')}
      onDelete={() => deleteMedication(services, id)}
    />
  )
}
