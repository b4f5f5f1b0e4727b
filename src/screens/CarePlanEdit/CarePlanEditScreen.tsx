import { PlanFields, usePlanForm } from '@/features/edit-care-plan'
import { SaveButton } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { FormPage, Note, SectionHeading } from '@/shared/ui'
import { GuideLinkField } from './GuideLinkField'

const CLINICAL = ['stage', 'diagnosedOn', 'biomarkers'] as const
const OWN_WORDS = ['goals', 'priorities', 'lastingEffects'] as const
const PATIENT = ['patientName', 'birthDate', 'hospitalNumber', 'allergies', 'implants'] as const

export function CarePlanEditScreen() {
  const form = usePlanForm(['diagnosis', 'guideId', ...CLINICAL, ...OWN_WORDS, ...PATIENT])
  const { diagnosis, guideId } = form.values
  return (
    <FormPage failedChecks={form.failedChecks}>
      <PlanFields form={form} names={['diagnosis']} />
      <GuideLinkField
        diagnosis={diagnosis}
        value={guideId || undefined}
        onChange={id => form.set({ guideId: id ?? '' })}
      />
      <PlanFields form={form} names={CLINICAL} />
      <SectionHeading title={t('team.inMyWords')} />
      <PlanFields form={form} names={OWN_WORDS} />
      <SectionHeading title={t('team.aboutMe')} />
      <Note>{t('team.typedOnce')}</Note>
      <PlanFields form={form} names={PATIENT} />
      <SaveButton form={form} done={t('team.planSaved')} />
    </FormPage>
  )
}
