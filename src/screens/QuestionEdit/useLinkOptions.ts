import { useMemo } from 'react'
import { describeDosing, isStopped, usePlans } from '@/entities/medication'
import { symptomName, useSymptomTypes } from '@/entities/symptom'
import { useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { sortBy } from '@/shared/lib'

/** What a question can be linked to. Stopped medications come last. */
export function useLinkOptions() {
  const [types, plans, today] = [useSymptomTypes(), usePlans(), useToday()]
  return {
    symptoms: useMemo(() => types.map(type => ({ value: type.id, label: symptomName(type) })), [types]),
    medications: useMemo(
      () =>
        sortBy(plans, plan => Number(isStopped(plan, today))).map(plan => ({
          value: plan.id,
          label: plan.medication.name,
          detail: isStopped(plan, today) ? t('schedule.wasStopped') : describeDosing(plan, today),
        })),
      [plans, today],
    ),
  }
}
