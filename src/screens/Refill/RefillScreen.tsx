import { usePlan } from '@/entities/medication'
import { describeLeft, describeRunOut, formatCount, useStock, type Stock } from '@/entities/supply'
import { refill, refillRules } from '@/features/track-supply'
import { useToday } from '@/shared/device'
import { SaveButton, useForm } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { numberToText } from '@/shared/lib'
import { useServices } from '@/shared/records'
import { useRouter, type ScreenProps } from '@/shared/routes'
import { Button, Detail, FormPage, HeroCard, NumberField } from '@/shared/ui'

function RefillForm({ stock }: { stock: Stock }) {
  const services = useServices()
  const router = useRouter()
  const today = useToday()
  const { plan, supply, left } = stock
  const form = useForm({
    initial: { added: supply.lastRefill ? numberToText(supply.lastRefill) : '' },
    guarded: false,
    rules: refillRules,
    save: ({ added }) => refill(services, plan, added),
  })
  const added = refillRules().safeParse(form.values).data?.added

  return (
    <FormPage failedChecks={form.failedChecks}>
      <HeroCard icon='package' title={plan.medication.name} subtitle={describeLeft(stock)}>
        <Detail icon='calendar'>{describeRunOut(stock, today)}</Detail>
      </HeroCard>
      <NumberField
        label={t('doses.added')}
        hint={added ? t('doses.afterRefill', { units: formatCount(left + added, supply.unit) }) : undefined}
        {...form.field('added')}
      />
      <SaveButton form={form} done={t('doses.refillSaved')} />
      <Button
        look='plain'
        label={t('doses.editSupply')}
        onPress={() => router.replace('SupplyEdit', { id: plan.id })}
      />
    </FormPage>
  )
}

export function RefillScreen({ route }: ScreenProps<'Refill'>) {
  const stock = useStock(usePlan(route.params.id))?.stock
  return stock && <RefillForm stock={stock} />
}
