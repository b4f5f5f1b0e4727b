import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { Platform, StyleSheet } from 'react-native'
import type { DateControlProps, DatePickerPort, DateRequest } from '@/shared/device'

function open({ mode, value }: DateRequest) {
  return new Promise<Date | undefined>((resolve, reject) =>
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_, picked) => resolve(picked),
      onDismiss: () => resolve(undefined),
      onError: reject,
    }),
  )
}

function Wheels({ mode, label, value, onChange }: DateControlProps) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      display='spinner'
      mode={mode}
      value={value}
      onValueChange={(_, picked) => onChange(picked)}
      style={styles.wheels}
    />
  )
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } })

export const datePicker: DatePickerPort = Platform.OS === 'android' ? { open } : { Control: Wheels }
