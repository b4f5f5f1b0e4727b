import { t } from '@/shared/i18n'
import { joinParts } from '@/shared/lib'
import type { CarePlan } from './carePlan'

export interface NamedNumber {
  name: string
  /** As it was typed, with any remark. */
  phone: string
}

const withPhone = (all: { name: string; phone?: string }[]): NamedNumber[] =>
  all.flatMap(({ name, phone }) => (phone ? { name, phone } : []))

/** `first` are the numbers to offer. The doctors' own stay among them until the team has one for day and for night. */
export function numbersOf(plan: CarePlan, doctors: readonly { name: string; specialty?: string; phone?: string }[]) {
  const team = withPhone([
    { name: t('team.field.dayPhone'), phone: plan.dayPhone },
    { name: t('team.field.afterHoursPhone'), phone: plan.afterHoursPhone },
  ])
  const own = withPhone(doctors.map(({ name, specialty, phone }) => ({ name: joinParts([name, specialty]), phone })))
  const covered = Boolean(plan.dayPhone && plan.afterHoursPhone)
  return { team, first: covered ? team : [...team, ...own], others: covered ? own : [] }
}

/** Numbers and the contact person, as a printout's rows. */
export function numberRows({ contactName, contactPhone }: CarePlan, numbers: readonly NamedNumber[]) {
  const contact = joinParts([contactName, contactPhone])
  return [
    ...numbers.map(({ name, phone }) => ({ title: name, lines: [phone] })),
    ...(contact ? [{ title: t('team.field.contactName'), lines: [contact] }] : []),
  ]
}
