import { BookingCard } from '@/entities/appointment'
import type { FollowUp } from '@/entities/follow-up'
import { useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { formatDay, formatNearDay, joinParts, listInWords } from '@/shared/lib'
import { useRouter } from '@/shared/routes'
import { Button, Disc, Note, RecordCard, Text } from '@/shared/ui'
import type { AgendaItem, TreatmentDay } from '../model/agenda'

function TreatmentCard({ item, when }: { item: TreatmentDay; when: string | undefined }) {
  const router = useRouter()
  const { timeline, startsCycle, medications } = item
  const drugs = listInWords(medications.map(({ name }) => name))
  const id = timeline?.course.id ?? medications[0]?.id ?? ''
  return (
    <RecordCard
      testID='treatment-day'
      bar='teal'
      leading={<Disc icon={timeline ? 'repeat' : 'pill'} hue='teal' size={40} />}
      onPress={() => router.navigate(timeline ? 'Course' : 'Medication', { id })}
    >
      <Note variant='label' color='teal'>
        {joinParts([
          when,
          startsCycle ? t('courses.place', { cycle: startsCycle, day: 1 }) : t('appointments.treatmentDay'),
        ])}
      </Note>
      <Text variant='strong'>{timeline?.course.name ?? drugs}</Text>
      <Note>{timeline && drugs}</Note>
    </RecordCard>
  )
}

function DueCard({ followUp: { id, name }, day }: { followUp: FollowUp; day: string }) {
  const router = useRouter()
  const overdue = day < useToday()
  const hue = overdue ? 'warning' : 'slate'
  return (
    <RecordCard
      testID='due'
      bar={hue}
      leading={<Disc icon='clipboard' hue={hue} size={40} />}
      control={
        <Button
          look='outlined'
          label={t('followUps.book')}
          aria-label={joinParts([t('followUps.book'), name], ', ')}
          onPress={() => router.navigate('AppointmentEdit', { followUpId: id })}
        />
      }
      onPress={() => router.navigate('FollowUpEdit', { id })}
    >
      <Note variant='label' color={hue}>
        {t(overdue ? 'followUps.overdue' : 'followUps.due', { day: formatDay(day) })}
      </Note>
      <Text variant='strong'>{name}</Text>
    </RecordCard>
  )
}

function ToTickCard({ followUp, day }: { followUp: FollowUp; day: string }) {
  const router = useRouter()
  return (
    <RecordCard
      testID='due'
      bar='slate'
      leading={<Disc icon='check-square' hue='slate' size={40} />}
      onPress={() => router.navigate('CarePlan')}
    >
      <Text variant='strong'>{followUp.name}</Text>
      <Note>{t('followUps.wasBooked', { when: formatDay(day) })}</Note>
    </RecordCard>
  )
}

/** `dated` is for a list that has no heading for each day. */
export function AgendaCard({ item, dated }: { item: AgendaItem; dated?: boolean }) {
  const today = useToday()
  switch (item.type) {
    case 'booking':
      return <BookingCard booking={item.booking} dated={dated} />
    case 'treatment':
      return <TreatmentCard item={item} when={dated ? formatNearDay(item.day, today) : undefined} />
    case 'followUp':
      return item.awaitsTick ? <ToTickCard {...item} /> : <DueCard {...item} />
  }
}
