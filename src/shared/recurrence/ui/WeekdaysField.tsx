import { useTextRoom } from '@/shared/device'
import { t, weekdaysInOrder } from '@/shared/i18n'
import { capitalised, formatWeekday, sortBy, toggled } from '@/shared/lib'
import { FieldFrame, SegmentGrid, type FieldProps } from '@/shared/ui'

export function WeekdaysField({ value, onChange, hint, error }: Omit<FieldProps<number[]>, 'label'>) {
  const { cramped } = useTextRoom()
  const options = weekdaysInOrder().map(weekday => ({
    value: weekday,
    label: capitalised(formatWeekday(weekday, 'shortWeekday')),
    spoken: formatWeekday(weekday),
  }))
  return (
    <FieldFrame hint={hint} error={error}>
      <SegmentGrid
        label={t('schedule.weekdaysField')}
        options={options}
        columns={cramped ? 3 : 4}
        multiple
        chosen={value}
        onPress={weekday => onChange(sortBy(toggled(value, weekday), Number))}
      />
    </FieldFrame>
  )
}
