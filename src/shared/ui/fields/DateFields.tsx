import { t } from '@/shared/i18n'
import { dayOf, formatDay, formatTime, instantAt, isoOf, timeOf } from '@/shared/lib'
import { Columns } from '../basics/Columns'
import type { Action } from '../basics/Touchable'
import { FieldButton } from './FieldButton'
import { FieldFrame, type FieldProps } from './FieldFrame'
import { useDatePicker } from './useDatePicker'

interface PickedFieldProps extends Omit<FieldProps<string>, 'value'> {
  value: string | undefined
  /** Given when the field may be emptied. */
  onClear?: Action
}

export function DayField({ value, onChange, ...field }: PickedFieldProps) {
  const { pickDay } = useDatePicker()
  const handlePress = () => pickDay(field.label, value).then(day => day && onChange(day))
  return <FieldButton {...field} icon='calendar' shown={value && formatDay(value)} onPress={handlePress} />
}

export function OptionalDayField(field: FieldProps<string | undefined>) {
  return <DayField {...field} onClear={() => field.onChange(undefined)} />
}

export function TimeField({ value, onChange, ...field }: PickedFieldProps & { shown?: string }) {
  const { pickTime } = useDatePicker()
  const handlePress = () => pickTime(field.label, value).then(time => time && onChange(time))
  return <FieldButton shown={value && formatTime(value)} {...field} icon='clock' onPress={handlePress} />
}

/** A date and a time side by side, for one stored instant. */
export function InstantField({ value, onChange, hint, error }: Omit<FieldProps<string>, 'label'>) {
  const day = dayOf(value)
  const time = timeOf(value)
  return (
    <FieldFrame hint={hint} error={error}>
      <Columns>
        <DayField label={t('dates.date')} value={day} onChange={next => onChange(isoOf(instantAt(next, time)))} />
        <TimeField label={t('dates.time')} value={time} onChange={next => onChange(isoOf(instantAt(day, next)))} />
      </Columns>
    </FieldFrame>
  )
}
