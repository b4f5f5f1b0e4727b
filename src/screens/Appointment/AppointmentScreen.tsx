import { useEffect } from 'react'
import {
  APPOINTMENT_LOOKS,
  appointmentName,
  describeSession,
  describeWhen,
  nextBookings,
  useBooking,
  type Booking,
} from '@/entities/appointment'
import { CalendarButton } from '@/features/calendar-link'
import { deleteAppointment, describeWhyKept, useSessionActions } from '@/features/plan-appointment'
import { useToday } from '@/shared/device'
import { DeleteButton, useEditButton } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { formatDay, joinParts } from '@/shared/lib'
import { useServices } from '@/shared/records'
import { useRouter, type ScreenProps } from '@/shared/routes'
import { Banner, Button, Columns, Fact, HeroCard, Note, Page } from '@/shared/ui'
import { DoctorRows } from './DoctorRows'
import { Series } from './Series'

function BookingPage({ booking }: { booking: Booking }) {
  const services = useServices()
  const router = useRouter()
  const today = useToday()
  const { cancel, restore, addAtEnd } = useSessionActions(booking)
  const { appointment, session } = booking
  const { id, kind, name, sessions } = appointment
  const { cancelled, movedFrom, visitId } = session
  const whyKept = describeWhyKept(services.records, id)

  return (
    <Page>
      <HeroCard
        {...APPOINTMENT_LOOKS[kind]}
        eyebrow={joinParts([name && kind !== 'other' && t(`appointments.kind.${kind}`), describeSession(booking)])}
        title={appointmentName(appointment)}
        subtitle={describeWhen(session, today)}
      >
        {cancelled && (
          <Banner
            icon='x-circle'
            title={t('appointments.cancelled')}
            message={cancelled === 'byCourse' ? t('appointments.cancelledByCourse') : undefined}
          />
        )}
        <Fact label={t('appointments.movedFrom')}>{movedFrom && formatDay(movedFrom, 'full')}</Fact>
        <Fact label={t('appointments.location')}>{appointment.location}</Fact>
        <Fact label={t('appointments.preparation')}>{appointment.preparation}</Fact>
        <Fact label={t('common.notes')}>{appointment.notes}</Fact>
        {cancelled && <Button look='outlined' icon='rotate-ccw' label={t('appointments.restore')} onPress={restore} />}
        {!cancelled && !visitId && (
          <Columns fitted>
            <Button
              look='outlined'
              label={t('appointments.move')}
              onPress={() => router.navigate('AppointmentMove', { id, sessionId: session.id })}
            />
            <Button
              look='outlined'
              label={t(sessions.length > 1 ? 'appointments.cancelSession' : 'appointments.cancelIt')}
              onPress={cancel}
            />
          </Columns>
        )}
      </HeroCard>
      <DoctorRows booking={booking} />
      {nextBookings([appointment], today).length > 0 && <CalendarButton id={id} />}
      {(sessions.length > 1 || appointment.repeat) && <Series booking={booking} onAdd={addAtEnd} />}
      {whyKept ? (
        <Note>{whyKept}</Note>
      ) : (
        <DeleteButton
          form={{ leave: router.goBack }}
          question={t('appointments.deleteQuestion', { count: sessions.length })}
          message={t('appointments.deleteMessage', { count: sessions.length })}
          done={t('appointments.deleted')}
          onDelete={() => deleteAppointment(services, appointment)}
        />
      )}
    </Page>
  )
}

export function AppointmentScreen({ route: { params }, navigation }: ScreenProps<'Appointment'>) {
  const booking = useBooking(params)
  const sessionId = booking?.session.id
  useEditButton(() => navigation.navigate('AppointmentEdit', { id: params.id }))

  // The page stays with its session, also once that is cancelled or no longer the next.
  useEffect(() => {
    if (sessionId && sessionId !== params.sessionId) {
      navigation.setParams({ sessionId })
    }
  }, [navigation, sessionId, params.sessionId])

  return booking && <BookingPage key={sessionId} booking={booking} />
}
