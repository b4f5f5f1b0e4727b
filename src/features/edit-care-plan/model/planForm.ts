import * as z from 'zod'
import { carePlan, PLAN_LIMITS, type CarePlan } from '@/entities/care-plan'
import { useForm } from '@/shared/forms'
import { currentRegion } from '@/shared/i18n'
import { numberToText, typed } from '@/shared/lib'
import { useRecords, useSingle } from '@/shared/records'
import { FIELDS, type FieldName } from './fields'
import { readThreshold, type THRESHOLD_UNITS } from './threshold'

/** An empty field is empty text, a date included. */
export type PlanValues = Record<FieldName | 'guideId', string> & { unit: (typeof THRESHOLD_UNITS)[number] }

function valuesOf(plan: CarePlan): PlanValues {
  const { feverThreshold } = plan
  const texts = Object.keys(FIELDS).map(name => [name, plan[name as FieldName] ?? ''])
  return {
    ...(Object.fromEntries(texts) as Record<FieldName, string>),
    guideId: plan.guideId ?? '',
    feverThreshold: feverThreshold ? numberToText(feverThreshold.value) : '',
    unit: feverThreshold?.unit ?? (currentRegion().usesCelsius ? '°C' : '°F'),
  }
}

function ruleOf(name: FieldName | 'guideId', { values, now }: { values: PlanValues; now: number }): z.ZodType {
  switch (name === 'guideId' ? 'line' : FIELDS[name].kind) {
    case 'day':
      return typed.optionalPastDay(now).transform(day => day || undefined)
    case 'phone':
      return typed.optionalPhone()
    case 'threshold':
      return typed.read(text => readThreshold(text, values.unit))
    case 'notes':
      return typed.optionalText(PLAN_LIMITS.notes)
    default:
      return typed.optionalText(PLAN_LIMITS.line)
  }
}

/** A form over some of the plan's facts. It checks and saves only those. */
export function usePlanForm(names: readonly (FieldName | 'guideId')[]) {
  const records = useRecords()
  return useForm({
    initial: valuesOf(useSingle(carePlan)),
    rules: context => z.object(Object.fromEntries(names.map(name => [name, ruleOf(name, context)]))),
    save: clean => records.change(change => change.patchSingle(carePlan, clean)),
  })
}
