import { t } from '@/shared/i18n'
import type { DayRange } from '@/shared/lib'
import { Columns, DayField, FieldFrame, PickerField, type FieldProps, type Option } from '@/shared/ui'

interface PeriodFieldsProps<Name> extends FieldProps<Name> {
  options: readonly Option<Name>[]
  /** Given while the user chooses the dates. */
  dates: DayRange | undefined
  onDates(dates: DayRange): void
}

/** The days that a printout covers. A date that passes the other one takes it along. */
export function PeriodFields<Name>({ dates, onDates, error, ...picker }: PeriodFieldsProps<Name>) {
  return (
    <>
      <PickerField {...picker} />
      {dates && (
        <FieldFrame error={error}>
          <Columns>
            <DayField
              label={t('printouts.from')}
              value={dates.from}
              onChange={from => onDates({ from, to: dates.to < from ? from : dates.to })}
            />
            <DayField
              label={t('printouts.to')}
              value={dates.to}
              onChange={to => onDates({ from: dates.from > to ? to : dates.from, to })}
            />
          </Columns>
        </FieldFrame>
      )}
    </>
  )
}
