import { t } from '@/shared/i18n'
import { joinParts } from '@/shared/lib'
import { Chip, Detail } from '@/shared/ui'
import type { Wording } from '../model/actions'
import { useAddQuestion } from './useAddQuestion'

export function AskAgain({ wording }: { wording: Wording }) {
  const { isOnList, add } = useAddQuestion()
  const label = t('questions.askAgain')
  return isOnList(wording) ? (
    <Detail icon='check' color='brand'>
      {t('questions.onList')}
    </Detail>
  ) : (
    <Chip
      icon='rotate-ccw'
      label={label}
      aria-label={joinParts([label, wording.text], ', ')}
      onPress={() => add(wording)}
    />
  )
}
