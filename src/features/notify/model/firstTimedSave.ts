import { appointments, hasPassed, keptSessions } from '@/entities/appointment'
import { isTimed, medications, nextDoseDay, planContextOf, planOf, type Medication } from '@/entities/medication'
import { dayOf } from '@/shared/lib'
import type { RecordKind, Records, Services, Stored } from '@/shared/records'

/** Gives a function that lists the records in which a part is new or changed since it was last called. */
function watchPart<T extends Stored>(records: Records, kind: RecordKind<T>, part: keyof T) {
  let known: readonly T[] = []
  return () => {
    const earlier = new Map(known.map(record => [record.id, record]))
    known = records.all(kind)
    return known.filter(record => {
      const before = earlier.get(record.id)
      return record !== before && JSON.stringify(record[part]) !== JSON.stringify(before?.[part])
    })
  }
}

/** Gives a function that says whether something that could ring is new since it was last called. At first, all is. */
export function watchForTimedSave({ records, device }: Services) {
  const savedMedications = watchPart(records, medications, 'prescriptions')
  const savedAppointments = watchPart(records, appointments, 'sessions')

  return () => {
    const today = dayOf(device.clock.now())
    const couldRing = (medication: Medication) => {
      const plan = planOf(medication, planContextOf(records))
      const timed = plan.lines.filter(isTimed)
      return !medication.atClinic && nextDoseDay({ ...plan, lines: timed }, today) !== undefined
    }
    const sessions = savedAppointments().flatMap(keptSessions)
    return savedMedications().some(couldRing) || sessions.some(session => !hasPassed(session, today))
  }
}
