import { useDialogs, type Option } from '../overlays/useDialogs'
import { FieldButton } from './FieldButton'
import type { FieldProps } from './FieldFrame'

export function PickerField<T>({
  value,
  onChange,
  options,
  ...field
}: FieldProps<T> & { options: readonly Option<T>[] }) {
  const { choose } = useDialogs()

  const handlePress = async () => {
    const chosen = await choose(field.label, options, { value })
    return chosen && onChange(chosen.value)
  }

  const shown = value === undefined ? undefined : options.find(option => option.value === value)?.label
  return <FieldButton {...field} icon='chevron-down' shown={shown} onPress={handlePress} />
}
