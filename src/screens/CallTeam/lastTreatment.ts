import type { CarePlan, Treatment } from '@/entities/care-plan'
import { doseRows, type LoggedDose, type Plan } from '@/entities/medication'
import { formatDay, sortBy, type DayRange } from '@/shared/lib'

const MOST_LINES = 3

interface Sources {
  plan: CarePlan
  treatments: readonly Treatment[]
  medications: readonly Plan[]
  marks: readonly LoggedDose[]
}

/** Given in cycles, or at least a week apart. */
export function isCourse({ timeline }: Plan): boolean {
  return timeline !== undefined
}

/** The app cannot know which drug treats the cancer, so each date names where it comes from. */
export function describeLastTreatment({ plan, treatments, medications, marks }: Sources, range: DayRange): string {
  const ofMedications = medications.map(medication => {
    const last = doseRows(medication, marks, range).findLast(({ logged: mark, day }) =>
      mark ? mark.taken?.at : day < range.to,
    )
    return {
      day: last?.day,
      source: `${medication.medication.name}, ${last?.logged ? 'taken' : 'scheduled but not marked'}`,
    }
  })
  const had = treatments.filter(({ status }) => status === 'had')
  const dated = [
    ...ofMedications,
    ...had.map(({ name, startDate, endDate }) => ({ day: endDate ?? startDate, source: name })),
    { day: plan.lastTreatmentDay, source: 'as you entered it' },
  ].flatMap(({ day, source }) => (day && day <= range.to ? [{ day, source }] : []))

  return sortBy(dated, ({ day }) => day)
    .reverse()
    .slice(0, MOST_LINES)
    .map(({ day, source }) => `${formatDay(day)} (${source})`)
    .join('\n')
}
