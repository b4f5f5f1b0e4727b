import { PlanFields, usePlanForm } from '@/features/edit-care-plan'
import { SaveButton } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { FormPage, Note, SectionHeading } from '@/shared/ui'

const TEAM = ['dayPhone', 'afterHoursPhone', 'instructions', 'feverThreshold'] as const
const PATIENT = ['patientName', 'birthDate', 'diagnosis', 'hospitalNumber', 'allergies', 'lastTreatmentDay'] as const

export function TeamEditScreen() {
  const form = usePlanForm([...TEAM, ...PATIENT])
  return (
    <FormPage failedChecks={form.failedChecks}>
      <PlanFields form={form} names={TEAM} />
      <SectionHeading title={t('team.nurseWillAsk')} />
      <Note>{t('team.typedOnce')}</Note>
      <PlanFields form={form} names={PATIENT} />
      <SaveButton form={form} done={t('team.detailsSaved')} />
    </FormPage>
  )
}
