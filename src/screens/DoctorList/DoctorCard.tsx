import { View } from 'react-native'
import { upcomingAppointment, type Doctor } from '@/entities/doctor'
import { VisitLinks, type Visit } from '@/entities/visit'
import { SPACE, themedStyles } from '@/shared/appearance'
import { useToday } from '@/shared/device'
import { formatNearInstant } from '@/shared/lib'
import { useRouter } from '@/shared/routes'
import { Detail, Disc, ListRow, Note, RecordCard, Text, useOpenLink } from '@/shared/ui'

export function DoctorCard({ doctor, past }: { doctor: Doctor; past: readonly Visit[] }) {
  const styles = useStyles()
  const router = useRouter()
  const today = useToday()
  const { dial } = useOpenLink()
  const { id, name, specialty, phone } = doctor
  const next = upcomingAppointment(doctor, today)

  const rows = (
    <View style={styles.rows}>
      {phone ? (
        <ListRow
          icon='phone'
          label={phone}
          aria-label={`Call ${name}, ${phone}`}
          trailing={null}
          onPress={() => dial(phone)}
        />
      ) : null}
      <VisitLinks newestFirst={past} />
    </View>
  )

  return (
    <RecordCard
      testID='doctor'
      leading={<Disc icon='user' />}
      footer={phone || past.length > 0 ? rows : undefined}
      onPress={() => router.navigate('DoctorEdit', { id })}
    >
      <Text variant='strong'>{name}</Text>
      <Note>{specialty}</Note>
      <Detail icon='calendar' iconLabel='Next appointment' color={next ? 'brand' : 'quiet'}>
        {next ? formatNearInstant(next, today, 'full') : 'No appointment ahead'}
      </Detail>
    </RecordCard>
  )
}

const useStyles = themedStyles(palette => ({
  // The last row's rule lies on the card's own edge.
  rows: { marginHorizontal: SPACE.md, marginBottom: -1, borderTopWidth: 1, borderColor: palette.rule },
}))
