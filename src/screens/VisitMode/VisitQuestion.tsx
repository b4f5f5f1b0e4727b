import type { ReactNode } from 'react'
import { describeDosing, usePlans } from '@/entities/medication'
import type { Question } from '@/entities/question'
import { SymptomRow, symptomTypes } from '@/entities/symptom'
import { useToday } from '@/shared/device'
import { joinParts } from '@/shared/lib'
import { useAll } from '@/shared/records'
import { Card, Detail, Text } from '@/shared/ui'

export function VisitQuestion({
  question,
  place,
  children,
}: {
  question: Question
  place: string
  children: ReactNode
}) {
  const today = useToday()
  const { text, starred, linkedSymptomTypeIds, linkedMedicationIds } = question
  const symptoms = useAll(symptomTypes).filter(({ id }) => linkedSymptomTypeIds.includes(id))
  const drugs = usePlans().filter(({ id }) => linkedMedicationIds.includes(id))

  return (
    <Card testID='visit-question'>
      <Detail icon={starred ? 'star-filled' : 'message-circle'} color={starred ? 'brand' : 'quiet'}>
        {joinParts([place, starred && 'Matters most'])}
      </Detail>
      <Text variant='large'>{text}</Text>
      {symptoms.map(type => (
        <SymptomRow key={type.id} type={type} />
      ))}
      {drugs.map(drug => (
        <Detail
          key={drug.id}
          icon='pill'
          color='text'
        >{`${drug.medication.name}: ${describeDosing(drug, today)}`}</Detail>
      ))}
      {children}
    </Card>
  )
}
