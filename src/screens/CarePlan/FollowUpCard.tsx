import { describeRepeat, followUps, ticked, type FollowUp } from '@/entities/care-plan'
import { doctors } from '@/entities/doctor'
import { CalendarNotice, useCalendar } from '@/features/calendar-link'
import { useToday } from '@/shared/device'
import { formatDay, joinParts } from '@/shared/lib'
import { useRecord, useRecords } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { Detail, IconButton, Note, RecordCard, Text, useToast } from '@/shared/ui'

export function FollowUpCard({ followUp }: { followUp: FollowUp }) {
  const records = useRecords()
  const router = useRouter()
  const calendar = useCalendar()
  const toast = useToast()
  const today = useToday()
  const doctor = useRecord(doctors, followUp.doctorId)
  const { id, name, nextDue, lastDone } = followUp
  const overdue = nextDue !== undefined && nextDue < today
  const doneToday = lastDone === today
  const handleOpen = () => router.navigate('FollowUpEdit', { id })

  const handleTick = async () => {
    const next = await records.change(change => change.put(followUps, ticked(followUp, today)))
    await (next.nextDue ? calendar.offerUpdate([id]) : calendar.offerRemoval([id]))
    toast.show(next.nextDue ? `Done. Next due ${formatDay(next.nextDue)}` : 'Marked as done', () =>
      records.change(change => change.patch(followUps, id, { nextDue, lastDone })),
    )
  }

  const tick = doneToday ? (
    <IconButton icon='check' look='filled' label={`Change ${name}`} onPress={handleOpen} />
  ) : (
    <IconButton icon='check' look='hollow' color='quiet' label={`Mark ${name} as done`} onPress={handleTick} />
  )

  return (
    <RecordCard testID='follow-up' control={tick} footer={<CalendarNotice id={id} />} onPress={handleOpen}>
      <Text variant='strong'>{name}</Text>
      <Note>{joinParts([describeRepeat(followUp), doctor?.name])}</Note>
      <Detail icon='calendar' color={overdue ? 'warning' : 'brand'}>
        {nextDue && `${overdue ? 'Was due' : 'Next due'} ${formatDay(nextDue)}`}
      </Detail>
      <Detail icon='check'>{lastDone && `Last done ${formatDay(lastDone)}`}</Detail>
    </RecordCard>
  )
}
