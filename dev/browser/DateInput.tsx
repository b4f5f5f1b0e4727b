import { usePalette } from '@/shared/appearance'
import { useTextRoom, type DateControlProps } from '@/shared/device'
import { dayOf, instantAt, timeOf } from '@/shared/lib'

export function DateInput({ mode, label, value, onChange }: DateControlProps) {
  const { text, field, outline } = usePalette()
  const { fontScale } = useTextRoom()

  const handleChange = (typed: string) => {
    const instant = mode === 'date' ? instantAt(typed, timeOf(value)) : instantAt(dayOf(value), typed)
    if (!Number.isNaN(instant)) {
      onChange(new Date(instant))
    }
  }

  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={mode === 'date' ? dayOf(value) : timeOf(value)}
      onChange={event => handleChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: 56,
        marginBottom: 8,
        padding: 8,
        border: `1px solid ${outline}`,
        borderRadius: 8,
        font: `${16 * fontScale}px Roboto`,
        color: text,
        background: field,
      }}
    />
  )
}
