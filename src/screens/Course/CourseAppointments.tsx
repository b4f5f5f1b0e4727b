import { appointments, BookingCard, nearestBooking, sessionOrder } from '@/entities/appointment'
import { useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { sortBy } from '@/shared/lib'
import { useAll } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { Button, Note, Section } from '@/shared/ui'

export function CourseAppointments({ courseId }: { courseId: string }) {
  const router = useRouter()
  const today = useToday()
  const nearest = useAll(appointments).flatMap(
    each => (each.courseId === courseId && nearestBooking(each, today)) || [],
  )
  return (
    <Section title={t('appointments.title')}>
      {sortBy(nearest, ({ session }) => sessionOrder(session)).map(booking => (
        <BookingCard key={booking.id} booking={booking} dated />
      ))}
      <Note variant='body'>{nearest.length === 0 && t('appointments.noneInCourse')}</Note>
      <Button
        look='outlined'
        icon='plus'
        label={t('appointments.add')}
        onPress={() => router.navigate('AppointmentEdit', { courseId })}
      />
    </Section>
  )
}
