import {
  appointmentName,
  cancelSessions,
  describeWhen,
  hasBegun,
  moveSessions,
  newVisitWith,
  sessionOrder,
  type Appointment,
  type Booking,
  type When,
} from '@/entities/appointment'
import { t } from '@/shared/i18n'
import { joinParts } from '@/shared/lib'
import { useServices } from '@/shared/records'
import { useDialogs } from '@/shared/ui'
import { describeFollowers } from '../model/followers'
import { usePastDateCheck } from './usePastDateCheck'

/**
 * Turns a doctor's Next appointment field into the appointments to save, or nothing when the user backs out. A plain
 * visit simply follows the field. For anything else, such as a radiation session, it asks first.
 */
export function useNextAppointment(doctorId: string, shown: Booking | undefined) {
  const { records, device } = useServices()
  const { ask } = useDialogs()
  const checkDate = usePastDateCheck()

  return async (when: When | undefined): Promise<Appointment[] | undefined> => {
    if ((when && sessionOrder(when)) === (shown && sessionOrder(shown.session))) {
      return []
    }
    if (!(await checkDate(when?.day))) {
      return undefined
    }
    const now = device.clock.now()
    const added = when ? [newVisitWith(doctorId, when, now)] : []
    if (!shown || (when && when.day > shown.session.day && hasBegun(shown.session, now))) {
      return added
    }
    const { appointment, session } = shown
    const edited = when ? moveSessions(shown, when, 'one') : cancelSessions(shown, 'one')
    const followers = describeFollowers(records, edited)
    if (appointment.kind === 'visit' && appointment.sessions.length === 1 && !followers) {
      return [edited]
    }
    const booked = t('appointments.nextIs', { name: appointmentName(appointment), when: describeWhen(session) })
    const message = joinParts([booked, followers], '\n\n')
    return when
      ? ask({ title: t('appointments.moveOrAdd'), message }, [
          { value: added, label: t('appointments.addAnother') },
          { value: [edited], label: t('appointments.moveThatOne') },
        ])
      : ask<Appointment[]>({ title: t('appointments.cancelTitle'), message, no: t('appointments.keepIt') }, [
          { value: [edited], label: t('appointments.cancelIt'), danger: true },
        ])
  }
}
