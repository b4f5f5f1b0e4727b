import { usePlans } from '@/entities/medication'
import { t } from '@/shared/i18n'
import { useRouter } from '@/shared/routes'
import { AddButton, ListPage } from '@/shared/ui'
import { renderItem, useMedicationGroups } from './items'
import { ListActions } from './ListActions'

export function AllMedicationsScreen() {
  const router = useRouter()
  const groups = useMedicationGroups(usePlans())
  return (
    <>
      <ListPage header={<ListActions />} groups={groups} renderItem={renderItem} firstRows={6} />
      <AddButton label={t('medications.add')} onPress={() => router.navigate('MedicationEdit', {})} />
    </>
  )
}
