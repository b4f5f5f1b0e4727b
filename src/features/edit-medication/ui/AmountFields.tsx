import { DOSE_UNITS, splitAmount, typedUnitOf, unitName } from '@/entities/medication'
import { t } from '@/shared/i18n'
import { visibleNumber } from '@/shared/lib'
import { Columns, FieldFrame, NumberReadings, PickerField, TextField } from '@/shared/ui'
import { unitOf } from '../model/lineRules'
import type { LineForm } from './lineForm'

/** A dose may be 1/2, 5–10 or 5/325, which a decimal pad cannot type. */
export const DOSE_KEYBOARD = {
  inputMode: undefined,
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const

export function AmountFields({ line }: { line: LineForm }) {
  const { values } = line
  const amount = line.field('amount')
  const units = DOSE_UNITS.map(unit => ({
    value: unit,
    label: unitName({ unit, otherUnit: t('medications.otherUnit') }),
  }))
  return (
    <>
      <FieldFrame error={amount.error}>
        <Columns>
          <TextField
            label={t('medications.dose')}
            {...DOSE_KEYBOARD}
            faulty={Boolean(amount.error)}
            value={visibleNumber(amount.value)}
            onChange={amount.onChange}
          />
          <PickerField
            label={t('medications.unitField')}
            options={units}
            value={unitOf(values).unit}
            onChange={unit =>
              line.set({
                unit,
                amount: splitAmount(values.amount).number,
                otherUnit: unitOf(values).otherUnit ?? values.otherUnit,
              })
            }
          />
        </Columns>
      </FieldFrame>
      <NumberReadings {...amount} />
      {values.unit === 'other' && !typedUnitOf(values.amount) && (
        <TextField
          label={t('medications.unitName')}
          hint={t('medications.unitNameHint')}
          autoCapitalize='none'
          autoCorrect={false}
          {...line.field('otherUnit')}
        />
      )}
    </>
  )
}
