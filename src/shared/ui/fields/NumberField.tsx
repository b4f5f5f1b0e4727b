import type { ComponentProps } from 'react'
import { doubtIn, visibleNumber } from '@/shared/lib'
import { Columns } from '../basics/Columns'
import { Note } from '../basics/Note'
import { Stack } from '../basics/Stack'
import { Button } from '../controls/Button'
import type { FieldProps } from './FieldFrame'
import { TextField } from './TextField'

/** Both readings of a number such as 1,500, as buttons. Nothing for a number that leaves no doubt. */
export function NumberReadings({ value, onChange, error }: Omit<FieldProps<string>, 'label'>) {
  const doubt = doubtIn(value)
  return doubt ? (
    <Stack gap='xs'>
      <Note variant='label' color='text' aria-live='polite'>
        {error !== doubt.question && doubt.question}
      </Note>
      <Columns>
        {doubt.readings.map(({ label, text }) => (
          <Button key={label} look='outlined' label={label} onPress={() => onChange(text)} />
        ))}
      </Columns>
    </Stack>
  ) : null
}

/** A field for any number that may have a decimal mark. */
export function NumberField(field: ComponentProps<typeof TextField>) {
  return (
    <Stack gap='sm'>
      <TextField
        inputMode='decimal'
        autoCapitalize='none'
        autoCorrect={false}
        {...field}
        value={visibleNumber(field.value)}
      />
      <NumberReadings {...field} />
    </Stack>
  )
}
