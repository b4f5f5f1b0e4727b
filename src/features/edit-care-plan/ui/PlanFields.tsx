import type { Form } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { splitUnit } from '@/shared/lib'
import { NumberField, OptionalDayField, Segments, TextField } from '@/shared/ui'
import { FIELDS, type FieldName } from '../model/fields'
import type { PlanValues } from '../model/planForm'
import { THRESHOLD_UNITS, unitOfThreshold } from '../model/threshold'

function PlanField({ form, name }: { form: Form<PlanValues>; name: FieldName }) {
  const { kind, hint, exact } = FIELDS[name]
  const field = { label: t(`team.field.${name}`), hint: hint && t(hint), ...form.field(name) }

  if (kind === 'day') {
    return <OptionalDayField {...field} value={field.value || undefined} onChange={day => field.onChange(day ?? '')} />
  }
  if (kind === 'threshold') {
    return (
      <>
        <NumberField {...field} />
        <Segments
          label={t('team.unit')}
          options={THRESHOLD_UNITS.map(unit => ({ value: unit, label: unit }))}
          value={unitOfThreshold(field.value, form.values.unit)}
          onChange={unit => form.set({ unit, feverThreshold: splitUnit(field.value).number })}
        />
      </>
    )
  }
  return (
    <TextField
      {...field}
      multiline={kind === 'notes'}
      autoCorrect={!exact}
      autoCapitalize={kind === 'name' ? 'words' : 'sentences'}
      // A phone pad has no letters for a remark.
      keyboardType={kind === 'phone' ? 'numbers-and-punctuation' : 'default'}
    />
  )
}

export function PlanFields({ form, names }: { form: Form<PlanValues>; names: readonly FieldName[] }) {
  return names.map(name => <PlanField key={name} form={form} name={name} />)
}
