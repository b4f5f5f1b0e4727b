import {
  describeDosing,
  describeProgress,
  isStopped,
  statusOn,
  unscheduledLineOn,
  type Plan,
} from '@/entities/medication'
import { t } from '@/shared/i18n'
import { addDays, dayOf, formatStamp, groupBy } from '@/shared/lib'
import type { ListGroup } from '@/shared/ui'
import { lastTaken, type TreatmentSources } from './lastTreatment'
import type { ReportRow } from './useRecentLogs'

const STOPPED_DAYS = 30

/** What is being taken, apart from what is paused, still to come or lately stopped. */
export function medicationGroups(sources: TreatmentSources): ListGroup<ReportRow>[] {
  const today = dayOf(sources.now)
  const shown = sources.plans.filter(plan => !isStopped(plan, addDays(today, -STOPPED_DAYS)))
  const byStatus = groupBy(shown, plan => statusOn(plan, today))

  const rowOf = (plan: Plan): ReportRow => {
    const unscheduled = unscheduledLineOn(plan, today) && plan
    const last = !unscheduled && lastTaken(plan, sources)
    return {
      id: plan.id,
      hue: statusOn(plan, today) === 'inUse' ? 'brand' : 'slate',
      title: plan.medication.name,
      text: describeDosing(plan, today),
      lines: [describeProgress(plan, today), last && t('team.lastLogged', { when: formatStamp(last, today) })],
      unscheduled,
    }
  }

  return (['inUse', 'paused', 'planned', 'stopped'] as const).map(status => ({
    title: t(status === 'stopped' ? 'team.recentlyStopped' : `team.medications.${status}`),
    items: (byStatus.get(status) ?? []).map(rowOf),
  }))
}
