import * as z from 'zod'
import { symptomNames, SYMPTOM_NAME_LIMIT, symptomTypes } from '@/entities/symptom'
import { mergeTypes } from '@/features/log-symptom'
import { SaveButton, useForm } from '@/shared/forms'
import { tidy, typed } from '@/shared/lib'
import { useRecord, useRecords } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { FormPage, TextField, useDialogs } from '@/shared/ui'

export function SymptomRenameScreen({ route, navigation }: ScreenProps<'SymptomRename'>) {
  const { id } = route.params
  const records = useRecords()
  const { confirm } = useDialogs()
  const type = useRecord(symptomTypes, id)

  const form = useForm({
    initial: { name: type?.name ?? '' },
    rules: () => z.object({ name: typed.text(SYMPTOM_NAME_LIMIT, 'Enter a name.').transform(tidy) }),
    async save({ name }) {
      const twin = symptomNames.find(
        records.all(symptomTypes).filter(other => other.id !== id),
        name,
      )
      if (!twin || !type) {
        return records.change(change => change.patch(symptomTypes, id, { name }))
      }
      const message = `You already log ${twin.name}. The entries and questions of ${type.name} would move to it. This cannot be undone.`
      return (await confirm({ title: `Merge with ${twin.name}?`, message, yes: 'Merge' }))
        ? mergeTypes(records, type, twin)
        : undefined
    },
  })

  return (
    <FormPage>
      <TextField label='Name' {...form.field('name')} />
      <SaveButton
        form={form}
        done='Symptom saved'
        onLeave={saved => navigation.popTo('SymptomChart', { symptomTypeId: saved.id })}
      />
    </FormPage>
  )
}
