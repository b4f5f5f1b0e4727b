import { formatAmount, type Amount, type DoseRow } from '@/entities/medication'
import { t } from '@/shared/i18n'
import { ExplainedError, formatDay, joinParts, listInWords, stampAt } from '@/shared/lib'
import { useServices } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { useDatePicker, useDialogs, useToast } from '@/shared/ui'
import type { DoseGroup } from '../model/groups'
import { asSkipped, asTaken, asUnmarked, logAsTaken, needsOnlyATick, saveDoses } from '../model/saveDoses'
import { isCurrent, stampsMeant, type When } from '../model/takenTime'
import { mayBeStray } from '../model/whichDose'
import { DoseSheet, type SheetAnswer } from './DoseSheet'
import { useDoseQuestions } from './useDoseQuestions'

export function useDoseActions() {
  const services = useServices()
  const router = useRouter()
  const toast = useToast()
  const { present } = useDialogs()
  const { pickTime } = useDatePicker()
  const { whichDose, whichStamp, howMuch, despiteBeingEarly, despiteLimits } = useDoseQuestions()
  const { clock } = services.device
  const stampOf = (when: When) => (typeof when === 'object' ? when : stampAt(clock.now()))

  const typeAmount = ({ plan, day, id }: DoseRow, when: When) =>
    router.navigate('DoseEdit', { medicationId: plan.id, day, id, when })

  async function leavesNoDoubt(row: DoseRow, when: When) {
    if (when !== 'now') {
      return when?.at === row.logged?.taken?.at
    }
    return row.slot && isCurrent(row, clock.now()) && !(await mayBeStray(services.records, row, stampOf(when)))
  }

  /** Logs a dose as taken, once every doubt is answered. Gives the logged dose, or nothing. */
  async function take(row: DoseRow, when: When, given: Amount = row.amount) {
    const meant = (await leavesNoDoubt(row, when)) ? row : await whichDose(row, stampOf(when))
    if (!meant) {
      return undefined
    }
    // An amount that came from the plan belongs to its own dose. One that the user gave goes along.
    const fromPlan = formatAmount(given) === formatAmount(row.planned?.amount ?? row.amount)
    const amount = await howMuch(meant !== row && meant.slot && fromPlan ? meant.amount : given)
    if (amount === 'other') {
      typeAmount(row, when)
      return undefined
    }
    const edit = amount && (() => asTaken(meant, { amount, taken: stampOf(when) }))
    if (!edit || !(await despiteLimits(row, edit().after))) {
      return undefined
    }
    const made = edit()
    const undo = await saveDoses(services, meant === row ? [made] : [asUnmarked(row), made])
    const first = meant.slot ? 'doses.markedTaken' : 'doses.logged'
    toast.show(t(row.logged?.taken ? 'doses.saved' : first), undo)
    return made.after
  }

  async function open(row: DoseRow) {
    const { name } = row.plan.medication
    const { action, when } = (await present<SheetAnswer>(name, close => <DoseSheet row={row} onClose={close} />)) ?? {}
    switch (action) {
      case 'take':
        return take(row, when)
      case 'amount':
        return typeAmount(row, when)
      case 'skip':
        return toast.show(t('doses.markedSkipped'), await saveDoses(services, [asSkipped(row)]))
      case 'clear':
        return toast.show(t(row.slot ? 'doses.cleared' : 'doses.removed'), await saveDoses(services, [asUnmarked(row)]))
      default:
        return undefined
    }
  }

  async function whenOfGroup(row: DoseRow): Promise<When> {
    if (isCurrent(row, clock.now())) {
      return (await despiteBeingEarly(row)) ? 'now' : undefined
    }
    const time = await pickTime(t('doses.timeOn', { day: formatDay(row.day, 'full') }), row.slot?.time)
    const stamp = time ? await whichStamp(stampsMeant(row, time, { now: clock.now() })) : undefined
    if (stamp && Date.parse(stamp.at) > clock.now()) {
      throw new ExplainedError(t('input.futureTime'))
    }
    return stamp
  }

  async function takeAll({ rows }: DoseGroup) {
    const when = await whenOfGroup(rows[0])
    const agreed = []
    for (const row of when ? rows.filter(needsOnlyATick) : []) {
      if (await despiteLimits(row, asTaken(row, { amount: row.amount, taken: stampOf(when) }).after)) {
        agreed.push(row)
      }
    }
    if (agreed.length > 0) {
      const { logged, undo } = await logAsTaken(services, agreed, Date.parse(stampOf(when).at))
      const ranged = rows.flatMap(row => (!row.logged && row.amount.upTo ? row.plan.medication.name : []))
      const rest = ranged.length > 0 && t('doses.amountsMissing', { names: listInWords(ranged) })
      toast.show(joinParts([t('doses.markedMany', { count: logged.length }), rest], '\n'), undo)
    }
  }

  return {
    take,
    open,
    takeAll,
    /** One tap logs a dose that is being taken now. For any other, it asks when. */
    tick: (row: DoseRow) => (!row.logged && isCurrent(row, clock.now()) ? take(row, 'now') : open(row)),
  }
}
