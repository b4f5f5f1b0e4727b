import { appointments, keptSessions } from '@/entities/appointment'
import { medications, nextDoseDay, planContextOf, planOf, type Medication } from '@/entities/medication'
import { dayOf } from '@/shared/lib'
import type { RecordKind, Records, Services, Stored } from '@/shared/records'

/** Gives a function that lists the records in which a part is new or changed since now. */
function watchPart<T extends Stored>(records: Records, kind: RecordKind<T>, part: keyof T) {
  const atFirst = new Map(records.all(kind).map(record => [record.id, record]))
  return () =>
    records.all(kind).filter(record => {
      const before = atFirst.get(record.id)
      return record !== before && JSON.stringify(record[part]) !== JSON.stringify(before?.[part])
    })
}

/** Gives a function that says whether something that could ring has been saved since now. */
export function watchForTimedSave({ records, device }: Services) {
  const savedMedications = watchPart(records, medications, 'prescriptions')
  const savedAppointments = watchPart(records, appointments, 'sessions')

  return () => {
    const today = dayOf(device.clock.now())
    const couldRing = (medication: Medication) => {
      const plan = planOf(medication, planContextOf(records))
      const timed = plan.lines.filter(({ line }) => line.doses[0]?.time)
      return !medication.atClinic && nextDoseDay({ ...plan, lines: timed }, today) !== undefined
    }
    return (
      savedMedications().some(couldRing) ||
      savedAppointments().some(appointment => keptSessions(appointment).some(({ day }) => day >= today))
    )
  }
}
