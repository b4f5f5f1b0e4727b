import { describeDosing, type Plan } from '@/entities/medication'
import { dayOf } from '@/shared/lib'
import { useRouter } from '@/shared/routes'
import { Button, Note, RecordCard, Text } from '@/shared/ui'
import { unscheduledRow } from '../model/markDose'
import { useRecentUse } from '../model/useRecentUse'
import { useDoseActions } from './useDoseActions'

/** A medication with no set days: as needed, or so many times a week. */
export function UnscheduledCard({ medication, now }: { medication: Plan; now: number }) {
  const router = useRouter()
  const { takeNow } = useDoseActions()
  const { id, name } = medication.medication
  const { last, count } = useRecentUse(medication, now)
  const handleTake = () => takeNow(unscheduledRow(medication, dayOf(now)))

  return (
    <RecordCard
      testID='unscheduled'
      control={<Button look='outlined' label='Take now' aria-label={`Take now, ${name}`} onPress={handleTake} />}
      onPress={() => router.navigate('MedicationHistory', { id })}
    >
      <Text variant='strong'>{name}</Text>
      <Text>{describeDosing(medication, dayOf(now))}</Text>
      <Note variant='label' color='brand'>
        {last}
      </Note>
      <Note>{count}</Note>
    </RecordCard>
  )
}
