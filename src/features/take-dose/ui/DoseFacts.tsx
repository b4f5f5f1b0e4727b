import { isScheduled, type DoseRow } from '@/entities/medication'
import { useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { Detail, Stack } from '@/shared/ui'
import { describeAnswer, describeDue, instructionsOf } from '../model/words'

/** Which dose this is, and what is known of it. */
export function DoseFacts({ row }: { row: DoseRow }) {
  const today = useToday()
  const { slot, logged, plan } = row
  return (
    <Stack gap='xs'>
      {slot && <Detail icon='clock'>{t('doses.plannedFor', { when: describeDue(row, today) })}</Detail>}
      {!slot && isScheduled(plan) && <Detail icon='plus-circle'>{t('doses.extraHint')}</Detail>}
      <Detail icon='info'>{instructionsOf(row)}</Detail>
      {logged && (
        <Detail icon={logged.taken ? 'check-circle' : 'minus-circle'} color={logged.taken ? 'brand' : 'quiet'}>
          {describeAnswer(row)}
        </Detail>
      )}
    </Stack>
  )
}
