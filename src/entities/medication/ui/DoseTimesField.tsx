import { t } from '@/shared/i18n'
import { FieldFrame, Stack, TimeField, type FieldProps } from '@/shared/ui'

/** One time for each item of the value. An unset time is empty text. */
export function DoseTimesField({ value, onChange, hint, error }: Omit<FieldProps<string[]>, 'label'>) {
  const set = (at: number, time: string) => onChange(value.map((other, index) => (index === at ? time : other)))
  return (
    <FieldFrame hint={hint} error={error}>
      <Stack gap='sm'>
        {value.map((time, index) => (
          <TimeField
            key={index}
            label={value.length > 1 ? t('schedule.timeOfDoseNumber', { number: index + 1 }) : t('schedule.timeOfDose')}
            value={time || undefined}
            onChange={picked => set(index, picked)}
            onClear={() => set(index, '')}
          />
        ))}
      </Stack>
    </FieldFrame>
  )
}
