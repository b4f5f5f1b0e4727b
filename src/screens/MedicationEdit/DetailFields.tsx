import { InstructionsField, type MedicationValues } from '@/features/edit-medication'
import type { Form } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { joinParts } from '@/shared/lib'
import { Fold, SwitchRow, TextField } from '@/shared/ui'

export function DetailFields({ form }: { form: Form<MedicationValues> }) {
  const { courseId, name, instructions, purpose, cancerTreatment, atClinic } = form.values
  const summary = joinParts([
    purpose,
    cancerTreatment && t('medications.cancerTreatment'),
    atClinic && t('medications.atClinic'),
  ])
  return (
    <Fold
      icon='info'
      label={t('medications.details')}
      detail={summary || t('medications.detailsHint')}
      // Instructions can name the dose, so they stay in sight while it is edited.
      startsOpen={instructions !== '' || (courseId !== undefined && name === '')}
      wanted={Boolean(form.errors.instructions ?? form.errors.purpose)}
    >
      <InstructionsField form={form} />
      <TextField label={t('medications.purpose')} {...form.field('purpose')} />
      <SwitchRow
        label={t('medications.cancerTreatment')}
        hint={t('medications.cancerTreatmentHint')}
        {...form.field('cancerTreatment')}
      />
      <SwitchRow label={t('medications.atClinic')} hint={t('medications.atClinicHint')} {...form.field('atClinic')} />
    </Fold>
  )
}
