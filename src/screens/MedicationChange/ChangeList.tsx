import { describeChange, medications, type Medication, type MedicationChange } from '@/entities/medication'
import { useCalendar } from '@/features/calendar-link'
import { capitalised, formatDay } from '@/shared/lib'
import { useRecords } from '@/shared/records'
import { Icon, ListRow, Section, useDialogs, useToast } from '@/shared/ui'

export function ChangeList({ medication }: { medication: Medication }) {
  const records = useRecords()
  const calendar = useCalendar()
  const toast = useToast()
  const { confirm } = useDialogs()
  const { id, changes } = medication

  const handleRemove = async (removed: MedicationChange) => {
    const message = 'The schedule goes back to how it was without it, for past days too.'
    if (await confirm({ title: 'Remove this change?', message, yes: 'Remove', danger: true })) {
      await records.change(change =>
        change.patch(medications, id, { changes: changes.filter(each => each !== removed) }),
      )
      toast.show('Change removed')
      await calendar.offerUpdate([id])
    }
  }

  return changes.length > 0 ? (
    <Section title='Changes so far'>
      {[...changes].reverse().map((change, index) => (
        <ListRow
          key={index}
          label={capitalised(describeChange(change, medication))}
          detail={`From ${formatDay(change.from)}`}
          accessibilityHint='Removes this change'
          trailing={<Icon name='trash-2' color='danger' />}
          onPress={() => handleRemove(change)}
        />
      ))}
    </Section>
  ) : null
}
