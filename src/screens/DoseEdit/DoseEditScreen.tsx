import { useState } from 'react'
import * as z from 'zod'
import {
  amountToText,
  doseLog,
  doseRows,
  formatAmount,
  typedUnitOf,
  unitName,
  usePlan,
  type DoseRow,
} from '@/entities/medication'
import { amountRule, DoseFacts, extraRow, TakenField, useDoseActions, whenRule, type When } from '@/features/take-dose'
import { useForm } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { joinParts } from '@/shared/lib'
import { useLog } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { Button, Card, FormPage, Loading, NumberField, Text } from '@/shared/ui'

function DoseForm({ opened, when }: { opened: DoseRow; when: When }) {
  // Saving can move the dose to another day. The form stays with the one that it opened on.
  const [row] = useState(opened)
  const { take } = useDoseActions()
  const form = useForm({
    initial: { amount: row.amount.upTo ? '' : amountToText(row.amount), when },
    rules: ({ now }) => z.object({ amount: amountRule(row.amount), when: whenRule(now) }),
    save: clean => take(row, clean.when, clean.amount),
  })
  const unit = unitName(typedUnitOf(form.values.amount) ?? row.amount, true)
  const prescribed = formatAmount((row.planned ?? extraRow(row.plan, row.day)).amount)

  return (
    <FormPage failedChecks={form.failedChecks}>
      <Card>
        <Text role='heading' variant='heading'>
          {row.plan.medication.name}
        </Text>
        <DoseFacts row={row} />
      </Card>
      <NumberField
        label={t('doses.amountTaken')}
        hint={joinParts(
          [unit && t('medications.inUnit', { unit }), t('doses.prescribed', { amount: prescribed })],
          ' ',
        )}
        inputMode={undefined}
        keyboardType='numbers-and-punctuation'
        autoFocus
        {...form.field('amount')}
      />
      <TakenField row={row} {...form.field('when')} />
      <Button
        label={t(row.logged?.taken ? 'common.save' : 'doses.markTaken')}
        busy={form.saving}
        onPress={() => form.store().then(saved => saved && form.leave())}
      />
    </FormPage>
  )
}

export function DoseEditScreen({ route }: ScreenProps<'DoseEdit'>) {
  const { medicationId, day, id, when } = route.params
  const plan = usePlan(medicationId)
  const range = { from: day, to: day }
  const logs = useLog(doseLog, { parentIds: [medicationId], ...range })
  if (!plan || !logs) {
    return <Loading label={t('doses.reading')} />
  }
  const row = doseRows(plan, logs, range).find(each => each.id === id) ?? extraRow(plan, day)
  return <DoseForm opened={row} when={when} />
}
