import { nextDoctorBookings, type Appointment } from '@/entities/appointment'
import type { Doctor } from '@/entities/doctor'
import { forVisitWith, isFlagged, type Question } from '@/entities/question'
import { t } from '@/shared/i18n'
import { formatDay, joinParts, listInWords } from '@/shared/lib'

interface Diary {
  appointments: readonly Appointment[]
  doctors: readonly Doctor[]
  today: string
}

/** The "For next appointment" filter: its questions, and a note of whose they are. */
export function forNextAppointment(all: readonly Question[], { appointments, doctors, today }: Diary) {
  const bookings = nextDoctorBookings(appointments, today)
  const seen = bookings.flatMap(({ appointment }) => doctors.filter(({ id }) => id === appointment.doctorId))
  const list = forVisitWith(
    all,
    seen.map(({ id }) => id),
  )
  const waiting = all.filter(isFlagged).length - list.length
  const whose = bookings[0]
    ? t('questions.forWhom', {
        names: listInWords(seen.map(({ name }) => name)),
        day: formatDay(bookings[0].session.day, 'full'),
      })
    : t('questions.forNoOne')
  return { list, note: joinParts([whose, waiting > 0 && t('questions.waiting', { count: waiting })], ' ') }
}
