import type { ReactNode } from 'react'
import * as z from 'zod'
import { MEDICATION_LIMITS, planOf, SchedulePreview, usePlanContext, type Plan } from '@/entities/medication'
import {
  amendMedication,
  dosingRules,
  InstructionsField,
  medicationValues,
  ScheduleFields,
  TakeoverFields,
  useDosingQuestions,
  usualTakeover,
  usualTakeoverDay,
  withDosing,
  type Dosing,
} from '@/features/edit-medication'
import { useToday } from '@/shared/device'
import { SaveButton, useForm } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { ExplainedError, typed } from '@/shared/lib'
import { useServices } from '@/shared/records'
import { FormPage, TextField } from '@/shared/ui'

export function NewDoseForm({ plan, lastTaken, heading }: { plan: Plan; lastTaken: string; heading: ReactNode }) {
  const services = useServices()
  const today = useToday()
  const context = usePlanContext()
  const { confirmInstructions, confirmSchedule } = useDosingQuestions()
  const initial = {
    ...medicationValues(plan, today),
    from: usualTakeoverDay(plan, today, lastTaken),
    keepsLater: false,
    countsAfresh: undefined as boolean | undefined,
    reason: '',
  }

  const takeoverOf = ({ from, keepsLater, countsAfresh, reason }: typeof initial, dosing: Dosing | undefined) => ({
    from,
    keepsLater,
    countsAfresh: countsAfresh ?? (dosing ? usualTakeover(plan, dosing.prescription, from).countsAfresh : false),
    reason: reason.trim() || undefined,
  })
  const outcomeOf = (values: typeof initial, dosing: Dosing) =>
    planOf(withDosing(plan, dosing, { today, takeover: takeoverOf(values, dosing) }), context)

  const form = useForm({
    initial,
    rules: ({ values }) =>
      z
        .intersection(
          dosingRules(values, context.courses),
          z.object({ reason: typed.optionalText(MEDICATION_LIMITS.reason) }),
        )
        .transform(({ reason, ...dosing }) => ({ values, dosing, outcome: outcomeOf(values, dosing) })),
    async save({ values, dosing, outcome }) {
      if (
        JSON.stringify(medicationValues(outcome, values.from)) ===
          JSON.stringify(medicationValues(plan, values.from)) &&
        !takeoverOf(values, dosing).countsAfresh
      ) {
        throw new ExplainedError(t('medications.nothingChanged'))
      }
      const agreed = (await confirmInstructions(plan, dosing)) && (await confirmSchedule(outcome, values.from))
      return agreed ? amendMedication(services, outcome.medication) : undefined
    },
  })
  const { values } = form
  const dosing = dosingRules(values, context.courses).safeParse(values).data
  const outcome = dosing && form.dirty ? outcomeOf(values, dosing) : undefined

  return (
    <FormPage failedChecks={form.failedChecks}>
      {heading}
      <ScheduleFields form={form} plan={plan} on={values.from} dated />
      <InstructionsField form={form} />
      <TakeoverFields
        plan={plan}
        takeover={takeoverOf(values, dosing)}
        prescription={dosing?.prescription}
        onChange={form.set}
      />
      <TextField label={t('medications.reason')} {...form.field('reason')} />
      {outcome && <SchedulePreview plan={outcome} on={values.from} />}
      <SaveButton form={form} done={t('medications.changeSaved')} />
    </FormPage>
  )
}
