import { useState } from 'react'
import {
  formatAmount,
  hasLoggedDoses,
  isScheduled,
  nextDoseDay,
  planContextOf,
  planOf,
  prescriptionOn,
  SchedulePreview,
  useLastTakenDay,
  type Plan,
} from '@/entities/medication'
import { useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { formatDay, formatInstant, instantAt } from '@/shared/lib'
import { useRecords } from '@/shared/records'
import { Button, Sheet, Stack, useDialogs, type Close } from '@/shared/ui'
import {
  changesDoses,
  doubtfulInstructions,
  firstClash,
  usualTakeover,
  usualTakeoverDay,
  withDosing,
  type Takeover,
} from '../model/prescribing'
import type { Dosing } from '../model/rules'
import { TakeoverFields } from './TakeoverFields'

function TakeoverSheet({ plan, dosing, onClose }: { plan: Plan; dosing: Dosing; onClose: Close<Takeover> }) {
  const today = useToday()
  const usualDay = usualTakeoverDay(plan, today, useLastTakenDay([plan.id]))
  const [chosen, setChosen] = useState<Partial<Takeover>>({})
  const takeover = { ...usualTakeover(plan, dosing.prescription, chosen.from ?? usualDay), ...chosen }
  const outcome = planOf(withDosing(plan, dosing, { today, takeover }), planContextOf(useRecords()))
  return (
    <Sheet title={t('medications.fromADate')} onClose={onClose}>
      <Stack>
        <TakeoverFields
          plan={plan}
          takeover={takeover}
          prescription={dosing.prescription}
          onChange={changed => setChosen({ ...chosen, ...changed })}
        />
        <SchedulePreview plan={outcome} on={takeover.from} />
        <Button label={t('medications.saveChange')} onPress={() => onClose(takeover)} />
      </Stack>
    </Sheet>
  )
}

/** What is asked before a schedule is saved. */
export function useDosingQuestions() {
  const records = useRecords()
  const today = useToday()
  const { ask, confirm, present } = useDialogs()
  const saveAnyway = (title: string, message: string) =>
    confirm({ title, message, yes: t('medications.saveAnyway'), no: t('common.keepEditing') })

  return {
    /** Gives nothing when the user backs out, and no takeover for a correction. */
    async askTakeover(plan: Plan | undefined, dosing: Dosing): Promise<{ takeover?: Takeover } | undefined> {
      if (!plan || !hasLoggedDoses(records, plan.id) || !changesDoses(plan, dosing, today)) {
        return {}
      }
      const answer = await ask({ title: t('medications.whyEdited'), message: t('medications.whyEditedMessage') }, [
        { value: 'dated', label: t('medications.fromADate') },
        { value: 'correction', label: t('medications.correction') },
      ])
      if (answer !== 'dated') {
        return answer && {}
      }
      const takeover = await present<Takeover>(t('medications.fromADate'), close => (
        <TakeoverSheet plan={plan} dosing={dosing} onClose={close} />
      ))
      return takeover && { takeover }
    },

    confirmInstructions(plan: Plan | undefined, { prescription }: Dosing): Promise<boolean> {
      const instructions = plan && doubtfulInstructions(prescriptionOn(plan, today), prescription)
      return instructions
        ? confirm({
            title: t('medications.instructionsStillRight'),
            message: t('medications.instructionsUnchanged', { instructions }),
            yes: t('medications.stillRight'),
            no: t('common.keepEditing'),
          })
        : Promise.resolve(true)
    },

    /** Questions a schedule that gives two doses at once, or none at all. */
    confirmSchedule(plan: Plan, from = plan.startDay ?? today): Promise<boolean> {
      const [one, other] = firstClash(plan, from) ?? []
      if (one && other) {
        const when = one.time ? formatInstant(instantAt(one.day, one.time)) : formatDay(one.day)
        return saveAnyway(
          t('schedule.clashTitle'),
          t('schedule.clash', { when, one: formatAmount(one.amount), other: formatAmount(other.amount) }),
        )
      }
      const empty =
        isScheduled(plan) && !plan.medication.stopDate && plan.breaks.length === 0 && !nextDoseDay(plan, '1900-01-01')
      return empty ? saveAnyway(t('schedule.emptyTitle'), t('schedule.empty')) : Promise.resolve(true)
    },
  }
}
