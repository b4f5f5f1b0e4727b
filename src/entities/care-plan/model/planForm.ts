import * as z from 'zod'
import { typed } from '@/shared/lib'
import { PLAN_LIMITS, type CarePlan } from './carePlan'

const TEXT_LIMITS = {
  patientName: PLAN_LIMITS.line,
  diagnosis: PLAN_LIMITS.line,
  stage: PLAN_LIMITS.line,
  hospitalNumber: PLAN_LIMITS.line,
  biomarkers: PLAN_LIMITS.notes,
  allergies: PLAN_LIMITS.notes,
  goals: PLAN_LIMITS.notes,
  priorities: PLAN_LIMITS.notes,
  lastingEffects: PLAN_LIMITS.notes,
  instructions: PLAN_LIMITS.notes,
}

/** The starting values and the rules for some of the plan's text fields. */
export function planTextFields<Name extends keyof typeof TEXT_LIMITS>(plan: CarePlan, names: readonly Name[]) {
  const forEachName = <T>(valueOf: (name: Name) => T) =>
    Object.fromEntries(names.map(name => [name, valueOf(name)])) as Record<Name, T>
  return {
    values: forEachName<string>(name => plan[name] ?? ''),
    rules: () => z.object(forEachName(name => typed.optionalText(TEXT_LIMITS[name]))),
  }
}
