import { memo } from 'react'
import { doctors } from '@/entities/doctor'
import { useGuideTitle } from '@/entities/guide'
import { medications } from '@/entities/medication'
import { questions, type Question } from '@/entities/question'
import { symptomTypes } from '@/entities/symptom'
import { CalendarNotice } from '@/features/calendar-link'
import { dayOf, formatDay } from '@/shared/lib'
import { useAll, useRecord, useRecords } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { Detail, IconButton, RecordCard, Text } from '@/shared/ui'

const namesOf = (all: readonly { id: string; name: string }[], ids: string[]) =>
  all.flatMap(({ id, name }) => (ids.includes(id) ? [name] : [])).join(', ')

export const QuestionCard = memo(function QuestionCard({ question }: { question: Question }) {
  const router = useRouter()
  const records = useRecords()
  const { id, text, answer, answeredAt, starred } = question

  const star = (
    <IconButton
      role='checkbox'
      aria-checked={starred}
      icon={starred ? 'star-filled' : 'star'}
      color={starred ? 'brand' : 'quiet'}
      label={`Star, ${text}`}
      onPress={() => records.change(change => change.patch(questions, id, { starred: !starred }))}
    />
  )

  return (
    <RecordCard
      testID='question'
      control={!answer && star}
      footer={<CalendarNotice id={id} />}
      onPress={() => router.navigate('QuestionEdit', { id })}
    >
      <Text variant='strong'>{text}</Text>
      {answer ? <Text numberOfLines={3}>{answer}</Text> : null}
      <Detail icon='check-circle' color='brand'>
        {answeredAt && `Answered ${formatDay(dayOf(answeredAt))}`}
      </Detail>
      <Detail icon='user'>{useRecord(doctors, question.doctorId)?.name}</Detail>
      <Detail icon='activity' iconLabel='Linked symptom'>
        {namesOf(useAll(symptomTypes), question.linkedSymptomTypeIds)}
      </Detail>
      <Detail icon='pill' iconLabel='Linked medication'>
        {namesOf(useAll(medications), question.linkedMedicationIds)}
      </Detail>
      <Detail icon='book-open' iconLabel='Linked guide'>
        {useGuideTitle(question.guideId)}
      </Detail>
    </RecordCard>
  )
})
