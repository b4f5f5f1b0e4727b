import { symptomName, type SymptomType } from '@/entities/symptom'
import { countEntriesOf, deleteSymptom, setInCheckIn } from '@/features/log-symptom'
import { t } from '@/shared/i18n'
import { useRecords } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { Button, useDialogs, useToast, type Action } from '@/shared/ui'

export function SymptomMenu({ type }: { type: SymptomType }) {
  const records = useRecords()
  const router = useRouter()
  const toast = useToast()
  const { choose, confirm } = useDialogs()
  const { id, inCheckIn } = type
  const name = symptomName(type)

  const handleToggle = async () => {
    await setInCheckIn(records, id, !inCheckIn)
    toast.show(t(inCheckIn ? 'symptoms.movedToPast' : 'symptoms.backInCheckIn'))
  }

  const handleDelete = async () => {
    const message = t('symptoms.deleteMessage', { count: await countEntriesOf(records, type) })
    if (await confirm({ title: t('symptoms.deleteNamed', { name }), message, yes: t('common.delete'), danger: true })) {
      await deleteSymptom(records, type)
      toast.show(t('symptoms.deleted'))
    }
  }

  const handleOpen = async () => {
    const chosen = await choose<Action>(name, [
      { icon: 'edit-2', label: t('symptoms.renameAction'), value: () => router.navigate('SymptomRename', { id }) },
      inCheckIn
        ? { icon: 'eye-off', label: t('symptoms.leaveOut'), detail: t('symptoms.entriesKept'), value: handleToggle }
        : { icon: 'eye', label: t('symptoms.putBack'), value: handleToggle },
      { icon: 'trash-2', label: t('symptoms.delete'), danger: true, value: handleDelete },
    ])
    await chosen?.value()
  }

  return <Button look='plain' label={t('common.edit')} aria-label={t('symptoms.edit')} onPress={handleOpen} />
}
