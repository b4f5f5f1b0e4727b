import { symptomEntries, symptomTypes, type SymptomType } from '@/entities/symptom'
import { useCalendar } from '@/features/calendar-link'
import { countOf } from '@/shared/lib'
import { useRecords } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { Button, useDialogs, useToast, type Action } from '@/shared/ui'

export function SymptomMenu({ type }: { type: SymptomType }) {
  const records = useRecords()
  const router = useRouter()
  const calendar = useCalendar()
  const toast = useToast()
  const { choose, confirm } = useDialogs()
  const { id, name, inCheckIn } = type

  const handleToggle = async () => {
    await records.change(change => change.patch(symptomTypes, id, { inCheckIn: !inCheckIn }))
    toast.show(inCheckIn ? 'Moved to past symptoms' : 'Back in your check-in')
  }

  const handleDelete = async () => {
    const entries = await records.change(change => change.readAll(symptomEntries, id))
    const message = `${countOf(entries.length, 'entry', 'entries')} will be deleted with it. Questions about it are kept.`
    if (await confirm({ title: `Delete ${name}?`, message, yes: 'Delete', danger: true })) {
      await records.remove(symptomTypes, type)
      await calendar.offerRemoval(entries.map(entry => entry.id))
      toast.show('Symptom deleted')
      router.goBack()
    }
  }

  const handleOpen = async () => {
    const chosen = await choose<Action>(name, [
      { icon: 'edit-2', label: 'Rename', value: () => router.navigate('SymptomRename', { id }) },
      inCheckIn
        ? { icon: 'eye-off', label: 'Leave out of check-in', detail: 'Its entries are kept', value: handleToggle }
        : { icon: 'eye', label: 'Put back in check-in', value: handleToggle },
      { icon: 'trash-2', label: 'Delete symptom', danger: true, value: handleDelete },
    ])
    await chosen?.value()
  }

  return <Button look='plain' label='Edit' aria-label='Edit symptom' onPress={handleOpen} />
}
