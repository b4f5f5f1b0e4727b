import { TREATMENT_STATUSES, TREATMENT_TYPES, treatments } from '@/entities/treatment'
import {
  deleteTreatment,
  doubtAbout,
  saveTreatment,
  treatmentRules,
  treatmentValues,
} from '@/features/manage-treatment'
import { useToday } from '@/shared/device'
import { DeleteButton, SaveButton, useEdited, useForm } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { formatDay } from '@/shared/lib'
import { useServices } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { FormPage, Note, OptionalDayField, Segments, TextField, useDialogs } from '@/shared/ui'

export function TreatmentEditScreen({ route }: ScreenProps<'TreatmentEdit'>) {
  const services = useServices()
  const today = useToday()
  const { ask } = useDialogs()
  const [id, treatment] = useEdited(treatments, route.params.id, [
    t('carePlan.newTreatment'),
    t('carePlan.editTreatment'),
  ])

  const form = useForm({
    initial: treatmentValues(treatment),
    rules: treatmentRules,
    async save(fields) {
      const doubt = doubtAbout(fields, today)
      const status = doubt
        ? await ask(
            {
              title: t('carePlan.hasHappened'),
              message: t(`carePlan.likely.${doubt.likely}`, { day: formatDay(doubt.day) }),
            },
            [doubt.likely, fields.status].map(value => ({ value, label: t(`carePlan.answer.${value}`) })),
          )
        : fields.status
      return status && saveTreatment(services, id, { ...fields, status })
    },
  })

  return (
    <FormPage failedChecks={form.failedChecks}>
      <Segments
        label={t('carePlan.typeField')}
        options={TREATMENT_TYPES.map(value => ({ value, label: t(`carePlan.type.${value}`) }))}
        {...form.field('type')}
      />
      <Note>{!treatment && form.values.type === 'radiation' && t('carePlan.radiationHint')}</Note>
      <TextField label={t('common.name')} hint={t('carePlan.nameHint')} {...form.field('name')} />
      <Segments
        label={t('carePlan.statusField')}
        options={TREATMENT_STATUSES.map(value => ({ value, label: t(`carePlan.status.${value}`) }))}
        {...form.field('status')}
      />
      <OptionalDayField label={t('carePlan.startDate')} {...form.field('startDate')} />
      <OptionalDayField label={t('carePlan.endDate')} {...form.field('endDate')} />
      <TextField label={t('carePlan.place')} {...form.field('place')} />
      <TextField label={t('common.notes')} multiline {...form.field('notes')} />
      <SaveButton form={form} done={t('carePlan.treatmentSaved')} />
      {treatment && (
        <DeleteButton
          form={form}
          question={t('carePlan.deleteTreatment')}
          done={t('carePlan.treatmentDeleted')}
          onDelete={() => deleteTreatment(services, treatment)}
        />
      )}
    </FormPage>
  )
}
