import { doctors } from '@/entities/doctor/@x/appointment'
import { useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { formatTime, joinParts } from '@/shared/lib'
import { useRecord } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { Disc, Icon, Note, RecordCard, Row, Text } from '@/shared/ui'
import { APPOINTMENT_LOOKS, appointmentName, hasPassed, type Booking } from '../model/bookings'
import { describeSession, describeWhen } from '../model/words'

const CANCELLED = { icon: 'x', hue: 'slate' } as const

interface BookingCardProps {
  booking: Booking
  /** For a list that has no heading for each day. */
  dated?: boolean
}

export function BookingCard({ booking, dated }: BookingCardProps) {
  const router = useRouter()
  const today = useToday()
  const { appointment, session } = booking
  const { icon, hue } = session.cancelled ? CANCELLED : APPOINTMENT_LOOKS[appointment.kind]
  const doctor = useRecord(doctors, appointment.doctorId)
  const when = dated ? describeWhen(session, today) : session.time && formatTime(session.time)
  const seen = appointment.kind === 'visit' && !appointment.name && doctor

  return (
    <RecordCard
      testID='booking'
      bar={hue}
      leading={<Disc icon={icon} hue={hue} size={40} />}
      onPress={() => router.push('Appointment', { id: appointment.id, sessionId: session.id })}
    >
      <Note variant='label' color={hue}>
        {joinParts([session.cancelled && t('appointments.cancelled'), when, describeSession(booking)])}
      </Note>
      <Text variant='strong'>
        {seen ? t('appointments.visitWith', { name: seen.name }) : appointmentName(appointment)}
      </Text>
      <Note>{joinParts([!seen && doctor?.name, appointment.location])}</Note>
      {appointment.preparation && !session.cancelled && !hasPassed(session, today) ? (
        <Row>
          <Icon name='info' size={16} color='text' />
          <Note color='text' numberOfLines={3}>
            {appointment.preparation}
          </Note>
        </Row>
      ) : null}
    </RecordCard>
  )
}
