import {
  describeDosing,
  describeLimits,
  formatAmount,
  hasSetDays,
  statusOn,
  type DoseRow,
  type LoggedDose,
  type Plan,
} from '@/entities/medication'
import { t } from '@/shared/i18n'
import {
  DAY,
  dayNumberOf,
  formatStamp,
  formatStampTime,
  formatTime,
  groupBy,
  isoOf,
  joinParts,
  listInWords,
  sortBy,
} from '@/shared/lib'
import type { DocumentItem, GridCell } from '@/shared/printing'
import { covers } from '@/shared/recurrence'

const purposeOf = ({ medication: { purpose } }: Plan) => purpose && t('printouts.purpose', { purpose })

/** A dose that is already answered, or that the clinic gives, has no box, so that nobody gives it again. */
function cellOf({ logged, plan }: DoseRow): GridCell {
  if (logged) {
    return {
      text: logged.taken ? t('doseChart.taken', { time: formatStampTime(logged.taken) }) : t('doseChart.skipped'),
    }
  }
  return plan.medication.atClinic ? { text: t('doseChart.atClinic') } : 'box'
}

function headOf({ plan, amount, slot, planned }: DoseRow) {
  const time = slot?.time
  return {
    order: time ?? (slot ? 'later' : 'latest'),
    group: time ? formatTime(time) : t(slot ? 'doseChart.noSetTime' : 'doseChart.extra'),
    title: joinParts([plan.medication.name, formatAmount(amount)]),
    lines: [!time && slot && slot.of > 1 && t('doseChart.doseOf', slot), planned?.instructions, purposeOf(plan)],
  }
}

/** A row for each time, drug and amount, so that a dose that changes starts a new row. Each dose has its own cell. */
export function doseItems(rows: readonly DoseRow[], days: readonly string[]): DocumentItem[] {
  const sameDose = ({ plan, amount, slot, planned }: DoseRow) =>
    JSON.stringify([plan.id, formatAmount(amount), slot?.time ?? [slot?.number, slot?.of], planned?.instructions])

  const items = [
    ...groupBy(
      rows.filter(({ day }) => days.includes(day)),
      sameDose,
    ).values(),
  ].flatMap(same => {
    const byDay = groupBy(same, ({ day }) => day)
    const fullest = sortBy([...byDay.values()], ({ length }) => length).at(-1) ?? []
    return fullest.map((first, index) => ({
      ...headOf(first),
      cells: days.map(day => {
        const row = byDay.get(day)?.[index]
        return row && cellOf(row)
      }),
    }))
  })
  return sortBy(items, ({ order }) => order)
}

interface Use {
  kind: 'asNeeded' | 'perWeek'
  days: readonly string[]
  logs: readonly LoggedDose[]
  now: number
}

/** A row for each line with no set days, with room to write on the days that it is in use. */
export function unscheduledItems(plan: Plan, { kind, days, logs, now }: Use): DocumentItem[] {
  const taken = logs.flatMap(({ medicationId, taken: stamp, amount }) =>
    medicationId === plan.id && stamp && stamp.at <= isoOf(now) && stamp.at > isoOf(now - DAY) ? { stamp, amount } : [],
  )
  // Whoever takes over needs these to keep to the limits.
  const doses = listInWords(
    sortBy(taken, ({ stamp }) => stamp.at).map(({ stamp, amount }) =>
      t('doseChart.loggedDose', { when: formatStamp(stamp), amount: formatAmount(amount) }),
    ),
  )

  return plan.lines
    .filter(({ line }) => line.days.kind === kind)
    .flatMap(dated => {
      const inUse = days.filter(day => covers(dated, dayNumberOf(day)) && statusOn(plan, day) === 'inUse')
      const { instructions, limits } = dated.prescription
      const cell = plan.medication.atClinic ? { text: t('doseChart.atClinic') } : 'room'
      return inUse.slice(0, 1).map((first): DocumentItem => ({
        title: joinParts([plan.medication.name, describeDosing({ ...plan, lines: [dated] }, first)]),
        lines: [
          instructions,
          purposeOf(plan),
          describeLimits(limits) || (kind === 'asNeeded' && t('doseChart.noLimits')),
          doses && t('doseChart.lastDay', { doses }),
        ],
        cells: days.map(day => (inUse.includes(day) ? cell : undefined)),
      }))
    })
}

/** A logged dose that belongs with the lines that have no set days, and is not an extra one. */
export function isUnscheduled({ slot, plan, day }: DoseRow): boolean {
  return !slot && plan.lines.some(dated => !hasSetDays(dated.line) && covers(dated, dayNumberOf(day)))
}
