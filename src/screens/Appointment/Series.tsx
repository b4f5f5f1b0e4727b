import { View } from 'react-native'
import {
  bookingOf,
  describeDates,
  describeRule,
  describeSeriesProgress,
  describeSession,
  describeWhen,
  hasPassed,
  keptSessions,
  type Booking,
} from '@/entities/appointment'
import { useTimeline } from '@/entities/course'
import { describeFollowers } from '@/features/plan-appointment'
import { useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { joinParts } from '@/shared/lib'
import { useRecords } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { Card, Detail, Fold, Icon, ListRow, Note, Progress, Section, Text, type Action } from '@/shared/ui'

function SessionRows({ booking: { appointment, session: shown } }: { booking: Booking }) {
  const router = useRouter()
  return appointment.sessions.map(session => (
    <ListRow
      key={session.id}
      testID='session'
      label={describeWhen(session)}
      detail={session.cancelled ? t('appointments.cancelled') : describeSession(bookingOf(appointment, session))}
      aria-current={session === shown}
      trailing={session === shown ? <Icon name='eye' /> : undefined}
      onPress={() => router.setParams({ sessionId: session.id })}
    />
  ))
}

export function Series({ booking, onAdd }: { booking: Booking; onAdd?: Action }) {
  const router = useRouter()
  const records = useRecords()
  const today = useToday()
  const { appointment } = booking
  const course = useTimeline(appointment.courseId)?.course
  const kept = keptSessions(appointment)
  const passed = kept.filter(session => hasPassed(session, today)).length
  const rule = describeRule(appointment)

  return (
    <Section title={t('appointments.series')}>
      <Card testID='series'>
        <Note variant='strong' color='text'>
          {joinParts([rule, rule && kept.some(({ movedFrom }) => movedFrom) && t('appointments.someMoved')])}
        </Note>
        <Text>{describeDates(appointment)}</Text>
        {passed > 0 && <Progress label={describeSeriesProgress(appointment, today)} share={passed / kept.length} />}
        <Detail icon='pill' color='text'>
          {describeFollowers(records, appointment)}
        </Detail>
      </Card>
      <View>
        {course && (
          <ListRow
            icon='repeat'
            label={course.name}
            detail={t('courses.course')}
            onPress={() => router.navigate('Course', { id: course.id }, { pop: true })}
          />
        )}
        {onAdd && <ListRow icon='plus' label={t('appointments.addSession')} trailing={null} onPress={onAdd} />}
        <Fold icon='list' label={t('appointments.allSessions')}>
          <SessionRows booking={booking} />
        </Fold>
      </View>
    </Section>
  )
}
