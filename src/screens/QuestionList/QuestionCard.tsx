import { memo } from 'react'
import { doctors } from '@/entities/doctor'
import { useGuideTitle } from '@/entities/guide'
import { medications } from '@/entities/medication'
import { answerDay, type Question } from '@/entities/question'
import { symptomName, symptomTypes } from '@/entities/symptom'
import { CalendarNotice } from '@/features/calendar-link'
import { starQuestion } from '@/features/write-question'
import { t } from '@/shared/i18n'
import { formatDay, joinParts } from '@/shared/lib'
import { useAll, useRecord, useServices } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { Detail, IconButton, RecordCard, Text } from '@/shared/ui'

export const QuestionCard = memo(function QuestionCard({ question }: { question: Question }) {
  const router = useRouter()
  const services = useServices()
  const { id, text, answer, starred, linkedSymptomTypeIds, linkedMedicationIds } = question
  const answeredOn = answerDay(question)
  const symptoms = useAll(symptomTypes).flatMap(type =>
    linkedSymptomTypeIds.includes(type.id) ? symptomName(type) : [],
  )
  const drugs = useAll(medications).flatMap(drug => (linkedMedicationIds.includes(drug.id) ? drug.name : []))

  const star = (
    <IconButton
      role='checkbox'
      aria-checked={starred}
      icon={starred ? 'star-filled' : 'star'}
      color={starred ? 'brand' : 'quiet'}
      label={t('questions.star', { text })}
      onPress={() => starQuestion(services, id, !starred)}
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
        {answeredOn && t('questions.answeredOn', { day: formatDay(answeredOn) })}
      </Detail>
      <Detail icon='user'>{useRecord(doctors, question.doctorId)?.name}</Detail>
      <Detail icon='activity' iconLabel={t('questions.linkedSymptom')}>
        {joinParts(symptoms, ', ')}
      </Detail>
      <Detail icon='pill' iconLabel={t('questions.linkedMedication')}>
        {joinParts(drugs, ', ')}
      </Detail>
      <Detail icon='book-open' iconLabel={t('questions.linkedGuide')}>
        {useGuideTitle(question.guideId)}
      </Detail>
    </RecordCard>
  )
})
