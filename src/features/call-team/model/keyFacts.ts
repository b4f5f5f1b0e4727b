import { describeAllergies, describeDiagnosis, type CarePlan } from '@/entities/care-plan'
import { formatReading } from '@/entities/measurement'
import type { Hue } from '@/shared/appearance'
import { t } from '@/shared/i18n'
import { dayOf, daysBetween, formatDay, formatNearDay, joinParts } from '@/shared/lib'
import type { IconName } from '@/shared/ui'
import { lastTreatments, RECENT_DAYS, type TreatmentDate, type TreatmentSources } from './lastTreatment'
import { describePeak, describeTime, type Temperatures } from './temperatures'

/** Something that staff ask first, for large type. */
export interface KeyFact {
  label: string
  icon?: IconName
  hue?: Hue
  /** A `minor` entry keeps to ordinary type. */
  entries: { text: string; details?: (string | false | undefined)[]; minor?: boolean }[]
  note?: string
}

/** An empty fact is said to be empty, so that nobody takes silence for "none". */
export function entryOf(text: string | undefined): KeyFact['entries'][number] {
  return text ? { text } : { text: t('team.notEntered'), minor: true }
}

export function allergiesFact(plan: CarePlan): KeyFact {
  return { label: t('team.field.allergies'), entries: [{ text: describeAllergies(plan), minor: !plan.allergies }] }
}

function describeAge({ day, ongoing }: TreatmentDate, today: string): string | undefined {
  const days = daysBetween(day, today)
  // After a flight west, a dose can carry tomorrow's date.
  if (ongoing || days < 0 || days > RECENT_DAYS) {
    return undefined
  }
  return days > 1 ? t('team.daysAgo', { days }) : formatNearDay(day, today)
}

/** On paper, "3 days ago" would soon be false. */
export function lastTreatmentFacts(sources: TreatmentSources, onPaper = false): KeyFact[] {
  const { treatments, doses } = lastTreatments(sources)
  const entry = (date: TreatmentDate, minor: boolean) => ({
    text: date.name,
    details: [joinParts([date.words, !onPaper && describeAge(date, dayOf(sources.now))])],
    minor,
  })
  if (doses.length === 0) {
    const entries = treatments.map((date, index) => entry(date, index > 0))
    return [{ label: t('team.lastTreatment'), entries: entries.length > 0 ? entries : [entryOf(undefined)] }]
  }
  // Any of these drugs may be the last treatment, so nothing is called that.
  return [
    { label: t('team.lastDoses'), entries: doses.map(date => entry(date, true)), note: t('team.nothingMarked') },
    { label: t('team.otherTreatment'), entries: treatments.map(date => entry(date, true)) },
  ].filter(({ entries }) => entries.length > 0)
}

function whoFact(plan: CarePlan): KeyFact {
  const { patientName, birthDate, hospitalNumber } = plan
  const diagnosis = describeDiagnosis(plan)
  const details = [
    birthDate && t('team.born', { day: formatDay(birthDate) }),
    hospitalNumber && t('team.labelled', { label: t('team.field.hospitalNumber'), value: hospitalNumber }),
  ]
  const entries = patientName
    ? [{ text: patientName, details: [diagnosis, ...details] }]
    : [{ ...entryOf(diagnosis || joinParts(details)), details: diagnosis ? details : [] }]
  return { label: t('printouts.patient'), entries }
}

function temperatureFact(temperatures: Temperatures, now: number): KeyFact {
  const { latest } = temperatures
  const entry = latest
    ? {
        text: formatReading(latest),
        details: [describeTime(temperatures, latest, now), describePeak(temperatures, latest, now)],
      }
    : { text: t('team.noneLogged'), minor: true }
  return { label: t('team.latestTemperature'), entries: [entry] }
}

/** The few large lines of Call my team. */
export function glanceFacts(sources: TreatmentSources, temperatures: Temperatures): KeyFact[] {
  return [
    { ...whoFact(sources.carePlan), icon: 'user', hue: 'brand' },
    { ...allergiesFact(sources.carePlan), icon: 'alert-triangle', hue: 'plum' },
    ...lastTreatmentFacts(sources).map((fact): KeyFact => ({ ...fact, icon: 'drip', hue: 'teal' })),
    { ...temperatureFact(temperatures, sources.now), icon: 'thermometer', hue: 'blue' },
  ]
}
