import { t } from '@/shared/i18n'
import { formatDay, joinParts } from '@/shared/lib'
import type { CarePlan } from './carePlan'

/** The plan's facts by label, as its screen and its printout list them. */
export function planFacts(plan: CarePlan) {
  return {
    clinical: {
      [t('team.field.stage')]: plan.stage,
      [t('team.diagnosed')]: plan.diagnosedOn && formatDay(plan.diagnosedOn),
      [t('team.field.biomarkers')]: plan.biomarkers,
      [t('team.field.allergies')]: plan.allergies,
      [t('team.field.implants')]: plan.implants,
      [t('team.field.hospitalNumber')]: plan.hospitalNumber,
    },
    personal: {
      [t('team.field.goals')]: plan.goals,
      [t('team.field.priorities')]: plan.priorities,
      [t('team.field.lastingEffects')]: plan.lastingEffects,
    },
  }
}

/** Who a printout is about, by label. */
export function identityFacts({ patientName, birthDate }: CarePlan) {
  return { [t('team.field.patientName')]: patientName, [t('team.field.birthDate')]: birthDate && formatDay(birthDate) }
}

/** An empty field must never read as "no allergies". */
export function describeAllergies({ allergies }: CarePlan): string {
  return allergies ?? t('team.notEntered')
}

export function describeDiagnosis({ diagnosis, stage }: CarePlan): string {
  const named = stage && (/stage|etapa|estad[ií]o|fase/i.test(stage) ? stage : t('team.stage', { stage }))
  return joinParts([diagnosis, named], ', ')
}
