import { useState } from 'react'
import { formatAmount, type DoseRow } from '@/entities/medication'
import { useNow } from '@/shared/device'
import { t } from '@/shared/i18n'
import { Button, FieldButton, Sheet, Stack, type Close } from '@/shared/ui'
import { firstAnswer, whenRule, type When } from '../model/takenTime'
import { DoseFacts } from './DoseFacts'
import { TakenField } from './TakenField'

export interface SheetAnswer {
  action: 'take' | 'amount' | 'skip' | 'clear'
  when: When
}

export function DoseSheet({ row, onClose }: { row: DoseRow; onClose: Close<SheetAnswer> }) {
  const now = useNow()
  const { plan, amount, slot, logged } = row
  const [when, setWhen] = useState(() => firstAnswer(row, now))
  const [tried, setTried] = useState(false)
  const error = whenRule(now).safeParse(when).error?.issues[0]?.message
  const answer = (action: SheetAnswer['action']) => () => onClose({ action, when })

  return (
    <Sheet title={plan.medication.name} onClose={onClose}>
      <Stack>
        <DoseFacts row={row} />
        <FieldButton label={t('doses.amount')} shown={formatAmount(amount)} icon='edit-2' onPress={answer('amount')} />
        <TakenField row={row} value={when} onChange={setWhen} error={when || tried ? error : undefined} />
        <Stack gap='sm'>
          <Button
            icon='check'
            label={t(logged?.taken ? 'doses.saveTime' : 'doses.markTaken')}
            onPress={error ? () => setTried(true) : answer('take')}
          />
          {slot && (!logged || logged.taken) && (
            <Button look='outlined' label={t('doses.skip')} onPress={answer('skip')} />
          )}
          {logged && (
            <Button
              look='plain'
              tone='danger'
              label={t(slot ? 'doses.clear' : 'doses.remove')}
              onPress={answer('clear')}
            />
          )}
        </Stack>
      </Stack>
    </Sheet>
  )
}
