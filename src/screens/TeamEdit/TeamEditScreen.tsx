import * as z from 'zod'
import { carePlan, planTextFields } from '@/entities/care-plan'
import { convert, formatReading, unitOptions, usualUnit, type Unit } from '@/entities/measurement'
import { SaveButton, useForm } from '@/shared/forms'
import { numberToText, typed } from '@/shared/lib'
import { useRecords, useSingle } from '@/shared/records'
import { FormPage, OptionalDayField, SectionHeading, Segments, TextField } from '@/shared/ui'

function thresholdRule(unit: Unit) {
  const least = convert({ value: 37, unit: '°C' }, unit)
  const most = convert({ value: 39.5, unit: '°C' }, unit)
  const message = `Check the number and its unit. A threshold lies between ${formatReading(least)} and ${formatReading(most)}.`
  return typed
    .number(message)
    .pipe(z.number(message).min(least.value, message).max(most.value, message))
    .transform(value => ({ value, unit: unit === '°F' ? unit : ('°C' as const) }))
}

export function TeamEditScreen() {
  const records = useRecords()
  const plan = useSingle(carePlan)
  const texts = planTextFields(plan, ['instructions', 'diagnosis', 'hospitalNumber', 'allergies'])

  const form = useForm({
    initial: {
      ...texts.values,
      dayPhone: plan.dayPhone ?? '',
      afterHoursPhone: plan.afterHoursPhone ?? '',
      feverThreshold: plan.feverThreshold ? numberToText(plan.feverThreshold.value) : '',
      unit: plan.feverThreshold?.unit ?? usualUnit('temperature'),
      lastTreatmentDay: plan.lastTreatmentDay,
    },
    rules: ({ values, now }) =>
      texts.rules().extend({
        dayPhone: typed.optionalPhone(),
        afterHoursPhone: typed.optionalPhone(),
        feverThreshold: typed.when(values.feverThreshold.trim() !== '', thresholdRule(values.unit)),
        lastTreatmentDay: typed.optionalPastDay(now),
      }),
    save: clean => records.change(change => change.patchSingle(carePlan, clean)),
  })

  return (
    <FormPage failedChecks={form.failedChecks}>
      <TextField label='Day number' inputMode='tel' {...form.field('dayPhone')} />
      <TextField label='After-hours number' inputMode='tel' {...form.field('afterHoursPhone')} />
      <TextField
        label='My team’s instructions'
        hint='When they told you to call, in their words.'
        multiline
        {...form.field('instructions')}
      />
      <TextField
        label='Fever threshold'
        hint='The temperature at which they want a call.'
        inputMode='decimal'
        {...form.field('feverThreshold')}
      />
      <Segments label='Unit' options={unitOptions('temperature')} {...form.field('unit')} />
      <SectionHeading title='What a nurse will ask' aside='Shared with My care plan' />
      <TextField label='Diagnosis' {...form.field('diagnosis')} />
      <TextField label='Hospital number' autoCorrect={false} {...form.field('hospitalNumber')} />
      <TextField label='Allergies' multiline {...form.field('allergies')} />
      <OptionalDayField
        label='Last treatment day'
        hint='Only needed if your medications and care plan do not show it.'
        {...form.field('lastTreatmentDay')}
      />
      <SaveButton form={form} done='Details saved' />
    </FormPage>
  )
}
