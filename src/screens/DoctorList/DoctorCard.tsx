import { View } from 'react-native'
import { appointmentName, appointments, bookingsBetween, describeWhen, nextBookings } from '@/entities/appointment'
import { CallRow, type Doctor } from '@/entities/doctor'
import { VisitLinks, type Visit } from '@/entities/visit'
import { SPACE, themedStyles } from '@/shared/appearance'
import { useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { formatDay, joinParts } from '@/shared/lib'
import { useAll } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { Detail, Disc, Note, RecordCard, Text } from '@/shared/ui'

export function DoctorCard({ doctor, visits }: { doctor: Doctor; visits: readonly Visit[] }) {
  const styles = useStyles()
  const router = useRouter()
  const today = useToday()
  const { id, name, specialty, phone } = doctor
  const theirs = useAll(appointments).filter(({ doctorId }) => doctorId === id)
  const [next, then] = nextBookings(theirs, today).map(({ appointment, session }) =>
    joinParts([describeWhen(session, today), appointment.kind !== 'visit' && appointmentName(appointment)]),
  )
  const last = next ? undefined : bookingsBetween(theirs, { from: '', to: today }).at(-1)?.session

  const rows = (
    <View style={styles.rows}>
      <CallRow doctor={doctor} />
      <VisitLinks newestFirst={visits} />
    </View>
  )

  return (
    <RecordCard
      testID='doctor'
      leading={<Disc icon='user' />}
      footer={phone || visits.length > 0 ? rows : undefined}
      onPress={() => router.navigate('DoctorEdit', { id })}
    >
      <Text variant='strong'>{name}</Text>
      <Note>{specialty}</Note>
      <Detail icon='calendar' iconLabel={t('doctors.next')} color={next ? 'brand' : 'quiet'}>
        {next ?? t('doctors.nothingAhead')}
      </Detail>
      <Detail icon='corner-down-right' iconLabel={t('doctors.alsoBooked')}>
        {then}
      </Detail>
      <Detail icon='clock'>
        {last && !last.visitId ? t('doctors.last', { day: formatDay(last.day) }) : undefined}
      </Detail>
    </RecordCard>
  )
}

const useStyles = themedStyles(palette => ({
  // The last row's rule lies on the card's own edge.
  rows: { marginHorizontal: SPACE.md, marginBottom: -1, borderTopWidth: 1, borderColor: palette.rule },
}))
