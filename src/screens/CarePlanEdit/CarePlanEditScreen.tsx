import * as z from 'zod'
import { carePlan, planTextFields } from '@/entities/care-plan'
import { SaveButton, useForm } from '@/shared/forms'
import { typed } from '@/shared/lib'
import { useRecords, useSingle } from '@/shared/records'
import { FormPage, OptionalDayField, SectionHeading, TextField } from '@/shared/ui'
import { GuideLinkField } from './GuideLinkField'

const TEXTS = [
  'diagnosis',
  'stage',
  'biomarkers',
  'goals',
  'priorities',
  'lastingEffects',
  'patientName',
  'hospitalNumber',
  'allergies',
] as const

export function CarePlanEditScreen() {
  const records = useRecords()
  const plan = useSingle(carePlan)
  const texts = planTextFields(plan, TEXTS)

  const form = useForm({
    initial: { ...texts.values, guideId: plan.guideId, diagnosedOn: plan.diagnosedOn },
    rules: ({ now }) =>
      texts.rules().extend({ guideId: z.string().optional(), diagnosedOn: typed.optionalPastDay(now) }),
    save: clean => records.change(change => change.patchSingle(carePlan, clean)),
  })

  return (
    <FormPage failedChecks={form.failedChecks}>
      <TextField label='Diagnosis' {...form.field('diagnosis')} />
      <GuideLinkField diagnosis={form.values.diagnosis} {...form.field('guideId')} />
      <TextField label='Stage' autoCorrect={false} {...form.field('stage')} />
      <OptionalDayField label='Date of diagnosis' {...form.field('diagnosedOn')} />
      <TextField label='Biomarkers' multiline autoCorrect={false} {...form.field('biomarkers')} />
      <SectionHeading title='In my words' />
      <TextField label='Goals of treatment' multiline {...form.field('goals')} />
      <TextField label='What matters to me' multiline {...form.field('priorities')} />
      <TextField label='Lasting effects' multiline {...form.field('lastingEffects')} />
      <SectionHeading title='About me' aside='Shared with Call my team' />
      <TextField label='Name' hint='Shown on printouts.' autoCapitalize='words' {...form.field('patientName')} />
      <TextField label='Hospital number' autoCorrect={false} {...form.field('hospitalNumber')} />
      <TextField label='Allergies' multiline {...form.field('allergies')} />
      <SaveButton form={form} done='Care plan saved' />
    </FormPage>
  )
}
