import { memo } from 'react'
import { View } from 'react-native'
import { APPOINTMENT_LOOKS, appointmentName, appointments, bookingsBetween, describeWhen } from '@/entities/appointment'
import { CourseBar, courseStatus, describePlace, useTimelines, type Timeline } from '@/entities/course'
import { SPACE, themedStyles } from '@/shared/appearance'
import { useTextRoom, useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { addDays, capitalised, joinParts } from '@/shared/lib'
import { useAll } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { Card, Note, Row, Text, Touchable } from '@/shared/ui'
import { GlanceRow } from './GlanceRow'

/** Those under way or on hold, or else the next to start. */
function coursesToShow(timelines: readonly Timeline[], today: string): Timeline[] {
  const withStatus = (...wanted: string[]) => timelines.filter(each => wanted.includes(courseStatus(each, today)))
  const current = withStatus('running', 'held')
  return current.length > 0 ? current : withStatus('planned').slice(0, 1)
}

/** The place in treatment, and today's and tomorrow's appointments. Nothing when there is neither. */
export const Glance = memo(function Glance() {
  const styles = useStyles()
  const router = useRouter()
  const today = useToday()
  const timelines = coursesToShow(useTimelines(), today)
  const bookings = bookingsBetween(useAll(appointments), { from: today, to: addDays(today, 1) })
  const paired = !useTextRoom().cramped && bookings.length > 1
  if (timelines.length + bookings.length === 0) {
    return null
  }

  return (
    <Card flush>
      {timelines.map(timeline => (
        <Touchable
          key={timeline.course.id}
          testID='place'
          style={styles.place}
          onPress={() => router.navigate('Course', { id: timeline.course.id })}
        >
          <Row wrap gap='xs' style={styles.apart}>
            <Text variant='heading'>{describePlace(timeline, today)}</Text>
            <Note variant='label' color='brand'>
              {timeline.course.name}
            </Note>
          </Row>
          <CourseBar timeline={timeline} today={today} />
        </Touchable>
      ))}
      <View style={styles.bookings}>
        {bookings.map(({ id, appointment, session }, index) => (
          <GlanceRow
            key={id}
            testID='booking'
            {...APPOINTMENT_LOOKS[appointment.kind]}
            title={appointmentName(appointment)}
            detail={joinParts([capitalised(describeWhen(session, today)), !paired && appointment.location])}
            more={paired && appointment.preparation ? t('doses.seePreparation') : appointment.preparation}
            narrow={paired}
            style={[styles.booking, paired && styles.half, paired && index % 2 > 0 && styles.second]}
            onPress={() => router.navigate('Appointment', { id: appointment.id, sessionId: session.id })}
          />
        ))}
      </View>
    </Card>
  )
})

const useStyles = themedStyles(palette => ({
  place: {
    gap: SPACE.xs,
    padding: SPACE.sm + SPACE.xs,
    paddingTop: SPACE.sm,
    backgroundColor: palette.brandTint,
  },
  apart: { justifyContent: 'space-between' },
  bookings: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -1 },
  booking: { flexBasis: '100%', flexGrow: 1, borderTopWidth: 1, borderColor: palette.rule },
  half: { flexBasis: '50%' },
  second: { borderLeftWidth: 1 },
}))
