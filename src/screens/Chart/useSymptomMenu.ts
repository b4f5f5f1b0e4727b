import { symptomName, type SymptomType } from '@/entities/symptom'
import { countEntriesOf, deleteSymptom, setInCheckIn } from '@/features/log-symptom'
import { t } from '@/shared/i18n'
import { useRecords } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { useDialogs, useToast, type Action } from '@/shared/ui'

export function useSymptomMenu() {
  const records = useRecords()
  const router = useRouter()
  const toast = useToast()
  const { choose, confirm } = useDialogs()

  async function toggle({ id, inCheckIn }: SymptomType) {
    await setInCheckIn(records, id, !inCheckIn)
    toast.show(t(inCheckIn ? 'symptoms.movedToPast' : 'symptoms.backInCheckIn'))
  }

  async function remove(type: SymptomType) {
    const name = symptomName(type)
    const message = t('symptoms.deleteMessage', { count: await countEntriesOf(records, type) })
    if (await confirm({ title: t('symptoms.deleteNamed', { name }), message, yes: t('common.delete'), danger: true })) {
      await deleteSymptom(records, type)
      toast.show(t('symptoms.deleted'))
    }
  }

  return async (type: SymptomType) => {
    const { id, inCheckIn } = type
    const handleToggle = () => toggle(type)
    const chosen = await choose<Action>(symptomName(type), [
      { icon: 'edit-2', label: t('symptoms.renameAction'), value: () => router.navigate('SymptomRename', { id }) },
      inCheckIn
        ? { icon: 'eye-off', label: t('symptoms.leaveOut'), detail: t('symptoms.entriesKept'), value: handleToggle }
        : { icon: 'eye', label: t('symptoms.putBack'), value: handleToggle },
      { icon: 'trash-2', label: t('symptoms.delete'), danger: true, value: () => remove(type) },
    ])
    await chosen?.value()
  }
}
