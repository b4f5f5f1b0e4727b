import { symptomName, symptomTypes } from '@/entities/symptom'
import { mergeTypes, nameRules, renameSymptom, twinOf } from '@/features/log-symptom'
import { SaveButton, useForm } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { useRecord, useRecords } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { FormPage, TextField, useDialogs } from '@/shared/ui'

export function SymptomRenameScreen({ route, navigation }: ScreenProps<'SymptomRename'>) {
  const { id } = route.params
  const records = useRecords()
  const { confirm } = useDialogs()
  const type = useRecord(symptomTypes, id)

  const form = useForm({
    initial: { name: type ? symptomName(type) : '' },
    rules: nameRules,
    async save({ name }) {
      const twin = twinOf(records, id, name)
      if (!twin || !type) {
        return renameSymptom(records, id, name)
      }
      const names = { from: symptomName(type), into: symptomName(twin) }
      const agreed = await confirm({
        title: t('symptoms.mergeTitle', names),
        message: t('symptoms.mergeMessage', names),
        yes: t('symptoms.merge'),
      })
      return agreed ? mergeTypes(records, type, twin) : undefined
    },
  })

  return (
    <FormPage>
      <TextField label={t('common.name')} {...form.field('name')} />
      <SaveButton
        form={form}
        done={t('symptoms.saved')}
        onLeave={saved => navigation.popTo('SymptomChart', { symptomTypeId: saved.id })}
      />
    </FormPage>
  )
}
