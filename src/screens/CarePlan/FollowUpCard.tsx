import { StyleSheet, View } from 'react-native'
import { appointments, describeWhen } from '@/entities/appointment'
import { doctors } from '@/entities/doctor'
import { bookingFor, describeRepeat, dueDayOf, isDoneForGood, isDueSoon, type FollowUp } from '@/entities/follow-up'
import { CalendarNotice } from '@/features/calendar-link'
import { tickFollowUp } from '@/features/manage-follow-up'
import { SPACE } from '@/shared/appearance'
import { useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { formatDay, formatNearDay, joinParts } from '@/shared/lib'
import { useAll, useRecord, useServices } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { Chip, Detail, IconButton, Note, RecordCard, Text, useDialogs, useToast } from '@/shared/ui'

export function FollowUpCard({ followUp }: { followUp: FollowUp }) {
  const services = useServices()
  const router = useRouter()
  const toast = useToast()
  const today = useToday()
  const { ask } = useDialogs()
  const doctor = useRecord(doctors, followUp.doctorId)
  const booked = bookingFor(followUp, useAll(appointments))?.session
  const { id, name, lastDone } = followUp
  const due = booked ? undefined : dueDayOf(followUp)
  const overdue = due !== undefined && due < today
  const passed = booked && booked.day < today
  const handleOpen = () => router.navigate('FollowUpEdit', { id })

  const handleTick = async () => {
    const day = passed
      ? await ask(
          { title: t('followUps.whenDone') },
          [booked.day, today].map(value => ({ value, label: formatNearDay(value, today) })),
        )
      : today
    if (day) {
      const { ticked, undo } = await tickFollowUp(services, followUp, day)
      const next = ticked && dueDayOf(ticked)
      toast.show(next ? t('followUps.doneNextDue', { day: formatDay(next) }) : t('followUps.markedDone'), undo)
    }
  }

  const tick =
    lastDone === today || isDoneForGood(followUp) ? (
      <IconButton icon='check' look='filled' label={t('followUps.change', { name })} onPress={handleOpen} />
    ) : (
      <IconButton icon='check' look='hollow' color='quiet' label={t('followUps.tick', { name })} onPress={handleTick} />
    )

  const footer = (
    <>
      {due && isDueSoon(due, today) ? (
        <View style={styles.book}>
          <Chip
            icon='calendar'
            label={t('followUps.book')}
            aria-label={joinParts([t('followUps.book'), name], ', ')}
            onPress={() => router.navigate('AppointmentEdit', { followUpId: id })}
          />
        </View>
      ) : null}
      <CalendarNotice id={id} />
    </>
  )

  return (
    <RecordCard testID='follow-up' control={tick} footer={footer} onPress={handleOpen}>
      <Text variant='strong'>{name}</Text>
      <Note>{joinParts([describeRepeat(followUp), doctor?.name])}</Note>
      <Detail icon='calendar' color={overdue ? 'warning' : 'brand'}>
        {due && t(overdue ? 'followUps.overdue' : 'followUps.nextDue', { day: formatDay(due) })}
      </Detail>
      <Detail icon='calendar' color={passed ? 'warning' : 'brand'}>
        {booked && t(passed ? 'followUps.wasBooked' : 'appointments.bookedFor', { when: describeWhen(booked) })}
      </Detail>
      <Detail icon='check'>
        {lastDone &&
          t(isDoneForGood(followUp) ? 'followUps.doneOn' : 'followUps.lastDone', { day: formatDay(lastDone) })}
      </Detail>
    </RecordCard>
  )
}

const styles = StyleSheet.create({
  book: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
})
