import { t } from '@/shared/i18n'
import { FieldButton, useDatePicker, type FieldProps } from '@/shared/ui'
import type { When } from '../model/appointment'
import { describeWhen } from '../model/words'

/** One box for a booking that may be left out. It asks for the date, then the time. */
export function WhenField({ value, onChange, ...field }: FieldProps<When | undefined>) {
  const { pickDay, pickTime } = useDatePicker()

  const handlePress = async () => {
    const day = await pickDay(t('dates.appointmentDate'), value?.day)
    const time = day && (await pickTime(t('dates.appointmentTime'), value?.time))
    return day && time && onChange({ day, time })
  }

  return (
    <FieldButton
      {...field}
      icon='calendar'
      shown={value && describeWhen(value)}
      onPress={handlePress}
      onClear={() => onChange(undefined)}
    />
  )
}
