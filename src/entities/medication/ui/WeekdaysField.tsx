import { useTextRoom } from '@/shared/device'
import { sortBy, toggled } from '@/shared/lib'
import { FieldFrame, SegmentGrid, type FieldProps } from '@/shared/ui'
import { WEEKDAY_NAMES } from '../model/words'

const OPTIONS = WEEKDAY_NAMES.map((name, index) => ({ value: index + 1, label: name.slice(0, 3), spoken: name }))

export function WeekdaysField({ value, onChange, hint, error }: Omit<FieldProps<number[]>, 'label'>) {
  const { cramped } = useTextRoom()
  return (
    <FieldFrame hint={hint} error={error}>
      <SegmentGrid
        label='Days of the week'
        options={OPTIONS}
        columns={cramped ? 3 : 4}
        multiple
        chosen={value}
        onPress={weekday => onChange(sortBy(toggled(value, weekday), Number))}
      />
    </FieldFrame>
  )
}
