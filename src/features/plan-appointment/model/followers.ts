import { followsAppointment, type Appointment } from '@/entities/appointment'
import { lastDoseDay, medications, planContextOf, planOf } from '@/entities/medication'
import { t } from '@/shared/i18n'
import { formatDay, joinParts, listInWords } from '@/shared/lib'
import type { Records } from '@/shared/records'

/** `Records`, or a change in progress. */
type Source = Pick<Records, 'all'>

const followersOf = (source: Source, id: string) => source.all(medications).filter(each => followsAppointment(each, id))

/** What becomes of each medication that is taken on the appointment's days, once it has these sessions. */
export function describeFollowers(source: Source, { id, sessions }: Pick<Appointment, 'id' | 'sessions'>): string {
  const { courses, appointments: saved } = planContextOf(source)
  const appointments = saved.map(each => (each.id === id ? { ...each, sessions } : each))
  const sentences = followersOf(source, id).map(medication => {
    const { name } = medication
    const last = lastDoseDay(planOf({ ...medication }, { courses, appointments }))
    if (last) {
      return t('appointments.dosesFollowUntil', { name, day: formatDay(last, 'full') })
    }
    return t(sessions.every(({ cancelled }) => cancelled) ? 'appointments.noDosesLeft' : 'appointments.dosesFollow', {
      name,
    })
  })
  return joinParts(sentences, ' ')
}

/** Why the appointment cannot be deleted: medications would lose their days, past ones included. */
export function describeWhyKept(source: Source, id: string): string | undefined {
  const names = followersOf(source, id).map(({ name }) => name)
  return names.length > 0 ? t('appointments.inUse', { names: listInWords(names) }) : undefined
}
