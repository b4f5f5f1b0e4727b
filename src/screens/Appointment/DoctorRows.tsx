import { View } from 'react-native'
import { hasPassed, type Booking } from '@/entities/appointment'
import { CallRow, doctors } from '@/entities/doctor'
import { openVisitOn, VisitLinks, visits } from '@/entities/visit'
import { useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { useAll, useRecord } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { ListRow, Section } from '@/shared/ui'

/** Who is seen, and the visit that says what happened. */
export function DoctorRows({ booking: { appointment, session } }: { booking: Booking }) {
  const router = useRouter()
  const today = useToday()
  const doctor = useRecord(doctors, appointment.doctorId)
  const all = useAll(visits)
  const day = session.day < today ? session.day : undefined
  const visit = all.find(({ id }) => id === session.visitId) ?? (doctor && openVisitOn(all, doctor.id, session.day))
  const name = doctor?.name ?? visit?.doctorName

  return (
    name && (
      <Section title={name} aside={doctor?.specialty}>
        <View>
          {doctor && <CallRow doctor={doctor} />}
          {doctor && !session.cancelled && !hasPassed(session, today) && (
            <ListRow
              icon='printer'
              label={t('visits.sheet')}
              onPress={() => router.navigate('VisitSheet', { doctorId: doctor.id })}
            />
          )}
          {visit && <VisitLinks newestFirst={[visit]} />}
          {doctor && !session.cancelled && !visit && session.day <= today && (
            <ListRow
              icon='edit-3'
              label={t(day ? 'visits.writeUp' : 'visits.start')}
              onPress={() => router.navigate('VisitMode', { doctorId: doctor.id, day })}
            />
          )}
          {doctor && !hasPassed(session, today) && (
            <ListRow
              icon='message-circle'
              label={t('common.askQuestion')}
              onPress={() => router.navigate('QuestionEdit', { doctorId: doctor.id })}
            />
          )}
        </View>
      </Section>
    )
  )
}
