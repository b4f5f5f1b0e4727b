import * as z from 'zod'
import { appointments } from '@/entities/appointment'
import { FOLLOW_UP_LIMITS, FOLLOW_UP_UNITS, followUps, type FollowUp } from '@/entities/follow-up'
import { t } from '@/shared/i18n'
import { typed } from '@/shared/lib'
import type { Services } from '@/shared/records'

export function followUpValues({ name = '', notes = '', doctorId, repeat, nextDue, lastDone }: Partial<FollowUp> = {}) {
  return { name, notes, doctorId, nextDue, lastDone, every: String(repeat?.every ?? ''), unit: repeat?.unit ?? 'month' }
}

type Values = ReturnType<typeof followUpValues>

const everyRule = ({ every }: Values) => typed.when(every.trim() !== '', typed.wholeNumber(1, FOLLOW_UP_LIMITS.every))

/** Nothing while the number is empty or unreadable. */
export function typedRepeat(values: Values): FollowUp['repeat'] {
  const every = everyRule(values).safeParse(values.every).data
  return every ? { every, unit: values.unit } : undefined
}

/** A due date that Last done has caught up with is over, and is dropped. One newly chosen must lie after it. */
export function followUpRules(before: FollowUp | undefined, { values, now }: { values: Values; now: number }) {
  const isOver = (day: string | undefined) => day !== undefined && day <= (values.lastDone ?? '')
  return z
    .object({
      name: typed.text(FOLLOW_UP_LIMITS.name, t('followUps.enterName')),
      doctorId: z.string().optional(),
      every: everyRule(values),
      unit: z.enum(FOLLOW_UP_UNITS),
      nextDue: z
        .string()
        .optional()
        .refine(day => !isOver(day) || day === before?.nextDue, t('followUps.dueTooEarly')),
      lastDone: typed.optionalPastDay(now),
      notes: typed.optionalText(FOLLOW_UP_LIMITS.notes),
    })
    .transform(({ every, unit, nextDue, ...fields }) => ({
      ...fields,
      nextDue: isOver(nextDue) ? undefined : nextDue,
      repeat: every ? { every, unit } : undefined,
    }))
}

export function saveFollowUp({ records }: Services, id: string, fields: Omit<FollowUp, 'id'>) {
  return records.change(change => change.put(followUps, { ...change.get(followUps, id), id, ...fields }))
}

/** The next date then counts from that day. A one-off booking is used up, even one that is still ahead. */
export async function tickFollowUp(
  { records }: Services,
  { id, nextDue, lastDone, appointmentId }: FollowUp,
  day: string,
) {
  const ticked = await records.change(change => {
    const series = appointmentId && change.get(appointments, appointmentId)?.repeat
    return change.patch(followUps, id, {
      lastDone: day,
      nextDue: undefined,
      appointmentId: series ? appointmentId : undefined,
    })
  })
  return {
    ticked,
    undo: () => records.change(change => change.patch(followUps, id, { nextDue, lastDone, appointmentId })),
  }
}

export function deleteFollowUp({ records }: Services, followUp: FollowUp) {
  return records.remove(followUps, followUp)
}
