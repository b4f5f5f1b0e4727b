import { memo } from 'react'
import { describeDosing, describeProgress, statusOn, usePlan } from '@/entities/medication'
import { QUESTION_LIMITS } from '@/entities/question'
import { SymptomRow, symptomTypes } from '@/entities/symptom'
import type { HeldVisit } from '@/entities/visit'
import { saveAnswer, type AskedQuestion } from '@/features/hold-visit'
import { useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { joinParts } from '@/shared/lib'
import { useRecord, useServices } from '@/shared/records'
import { Card, Detail, Text } from '@/shared/ui'
import { LiveField } from './LiveField'

function LinkedSymptom({ id }: { id: string }) {
  const type = useRecord(symptomTypes, id)
  return type && <SymptomRow type={type} />
}

/** A dose alone would read as current, so one that is not says why. */
function LinkedMedication({ id }: { id: string }) {
  const [plan, today] = [usePlan(id), useToday()]
  if (!plan) {
    return null
  }
  const status = statusOn(plan, today)
  const dosing = describeDosing(plan, today)
  const words =
    status === 'stopped'
      ? t('visits.stoppedDrug', { dosing })
      : joinParts([status !== 'inUse' && describeProgress(plan, today), dosing])
  return (
    <Detail icon='pill' color='text'>
      {joinParts([plan.medication.name, words], ': ')}
    </Detail>
  )
}

interface VisitQuestionProps {
  held: HeldVisit
  question: AskedQuestion
  number: number
  total: number
  onOutcome(id: string, failed: boolean): void
}

export const VisitQuestion = memo(function VisitQuestion({
  held,
  question,
  number,
  total,
  onOutcome,
}: VisitQuestionProps) {
  const services = useServices()
  const { id, starred, linkedSymptomTypeIds, linkedMedicationIds } = question
  return (
    <Card testID='visit-question'>
      <Detail icon={starred ? 'star-filled' : 'message-circle'} color={starred ? 'brand' : 'quiet'}>
        {joinParts([t('visits.questionOf', { number, total }), starred && t('visits.mattersMost')])}
      </Detail>
      <Text variant='large'>{question.text}</Text>
      {linkedSymptomTypeIds?.map(linked => (
        <LinkedSymptom key={linked} id={linked} />
      ))}
      {linkedMedicationIds?.map(linked => (
        <LinkedMedication key={linked} id={linked} />
      ))}
      <LiveField
        label={t('questions.answer')}
        spoken={t('visits.answerNumber', { number })}
        initial={question.answer}
        limit={QUESTION_LIMITS.answer}
        onSave={text => saveAnswer(services, held, { id, text })}
        onOutcome={failed => onOutcome(id, failed)}
      />
    </Card>
  )
})
