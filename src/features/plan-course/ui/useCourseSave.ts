import { t } from '@/shared/i18n'
import { dayOf, joinParts } from '@/shared/lib'
import { useServices } from '@/shared/records'
import { useDialogs, type Option } from '@/shared/ui'
import { saveCourses } from '../model/actions'
import type { CourseEdit } from '../model/amending'
import { movesOf } from '../model/moves'

/** Saves a correction of a course, after showing what it moves. Gives nothing when the user backs out. */
export function useCourseSave() {
  const services = useServices()
  const { ask } = useDialogs()

  return async (edit: CourseEdit, always?: { title: string; yes: string }) => {
    const { doses, appointments } = movesOf(services.records, edit, dayOf(services.device.clock.now()))
    const moves = [...doses, ...appointments].map(({ name, text }) => joinParts([name, text], ': '))
    const message = joinParts(
      [moves.join('\n'), t('courses.loggedStay'), appointments.length > 0 && t('courses.bookingUnchanged')],
      '\n\n',
    )
    const answers: Option<{ moveAppointments: boolean }>[] =
      appointments.length > 0
        ? [
            { value: { moveAppointments: true }, label: t('courses.moveAppointments') },
            { value: { moveAppointments: false }, label: t('courses.leaveAppointments') },
          ]
        : [{ value: { moveAppointments: true }, label: always?.yes ?? t('courses.saveCorrection') }]
    const answer =
      moves.length > 0 || always
        ? await ask({ title: always?.title ?? t('courses.correctTitle'), message }, answers)
        : answers[0]?.value
    return answer && saveCourses(services, edit, answer.moveAppointments)
  }
}
