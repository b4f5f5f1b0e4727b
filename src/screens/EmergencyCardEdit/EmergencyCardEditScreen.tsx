import { PlanFields, usePlanForm } from '@/features/edit-care-plan'
import { SaveButton } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { FormPage, Note, SectionHeading } from '@/shared/ui'

const PATIENT = [
  'patientName',
  'birthDate',
  'spokenLanguage',
  'diagnosis',
  'allergies',
  'implants',
  'hospitalNumber',
] as const
const NUMBERS = ['dayPhone', 'afterHoursPhone', 'contactName', 'contactPhone'] as const

export function EmergencyCardEditScreen() {
  const form = usePlanForm([...PATIENT, ...NUMBERS])
  return (
    <FormPage failedChecks={form.failedChecks}>
      <Note>{t('team.typedOnce')}</Note>
      <PlanFields form={form} names={PATIENT} />
      <SectionHeading title={t('team.whoToCall')} />
      <PlanFields form={form} names={NUMBERS} />
      <SaveButton form={form} done={t('team.detailsSaved')} />
    </FormPage>
  )
}
