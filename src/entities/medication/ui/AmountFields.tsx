import type { Form } from '@/shared/forms'
import { Columns, FieldFrame, PickerField, TextField } from '@/shared/ui'
import type { AmountValues } from '../model/amountForm'
import { DOSE_UNITS } from '../model/medication'

const UNITS = DOSE_UNITS.map(unit => ({ value: unit, label: unit }))

export function AmountFields({ form, hint }: { form: Pick<Form<AmountValues>, 'values' | 'field'>; hint?: string }) {
  const { error, ...dose } = form.field('doseAmount')
  return (
    <>
      <FieldFrame hint={hint} error={error}>
        <Columns>
          <TextField label='Dose' inputMode='decimal' faulty={Boolean(error)} {...dose} />
          <PickerField label='Unit' options={UNITS} {...form.field('doseUnit')} />
        </Columns>
      </FieldFrame>
      {form.values.doseUnit === 'other' && (
        <TextField
          label='Unit name'
          hint='As on the label, such as “mcg/h patch”.'
          autoCapitalize='none'
          autoCorrect={false}
          {...form.field('otherUnit')}
        />
      )}
    </>
  )
}
