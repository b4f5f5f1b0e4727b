import { formatAmount, readAmount, unitName, usePlan, type Plan } from '@/entities/medication'
import { formatCount, unitsFor, useStock, type Stock } from '@/entities/supply'
import {
  needsStrength,
  saveSupply,
  stopCounting,
  supplyRules,
  supplyValues,
  unitsOffered,
  usualDose,
} from '@/features/track-supply'
import { useToday } from '@/shared/device'
import { DeleteButton, SaveButton, useForm } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { useServices } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { FormPage, HeroCard, Loading, NumberField, PickerField } from '@/shared/ui'

function SupplyForm({ plan, stock }: { plan: Plan; stock: Stock | undefined }) {
  const services = useServices()
  const dose = usualDose(plan, useToday())
  const form = useForm({
    initial: supplyValues(dose, stock),
    rules: ({ values }) => supplyRules(dose, values, stock),
    save: clean => saveSupply(services, plan.id, clean),
  })
  const { unit } = form.values
  const strength = readAmount(form.values.strength, dose.amount)
  const each = 'value' in strength ? unitsFor({ unit, strength: strength.value }, dose.amount) : undefined
  const doseUnit = unitName(dose.amount, true)
  const options = unitsOffered(dose).map(value => ({
    value,
    label: t(`doses.unit.${value}`),
    detail: value === 'dose' ? t('doses.doseUnitHint') : undefined,
  }))

  return (
    <FormPage failedChecks={form.failedChecks}>
      <HeroCard icon='package' title={plan.medication.name} subtitle={t('doses.supplyIntro')} />
      <PickerField label={t('doses.countIn')} options={options} {...form.field('unit')} />
      {unit !== 'dose' && needsStrength(unit, dose) && (
        <NumberField
          label={t(`doses.strength.${unit}`)}
          hint={
            each
              ? t('doses.doseUses', { dose: formatAmount(dose.amount), units: formatCount(each, unit) })
              : doseUnit && t('medications.inUnit', { unit: doseUnit })
          }
          {...form.field('strength')}
        />
      )}
      <NumberField label={t('doses.countNow')} hint={t('doses.countHint')} {...form.field('count')} />
      <NumberField
        label={t(dose.scheduled ? 'doses.noticeDays' : 'doses.noticeCount')}
        hint={t(dose.scheduled ? 'doses.noticeDaysHint' : 'doses.noticeCountHint')}
        {...form.field('notice')}
      />
      <SaveButton form={form} done={t('doses.supplySaved')} />
      {stock && (
        <DeleteButton
          form={form}
          question={t('doses.stopCounting')}
          message={t('doses.stopCountingMessage')}
          done={t('doses.supplyDeleted')}
          onDelete={() => stopCounting(services, stock.supply)}
        />
      )}
    </FormPage>
  )
}

export function SupplyEditScreen({ route }: ScreenProps<'SupplyEdit'>) {
  const plan = usePlan(route.params.id)
  const read = useStock(plan)
  return plan && read ? <SupplyForm plan={plan} stock={read.stock} /> : <Loading label={t('doses.reading')} />
}
