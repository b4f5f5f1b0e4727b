import { useState } from 'react'
import { View } from 'react-native'
import { t } from '@/shared/i18n'
import { joinParts, toggled } from '@/shared/lib'
import { Icon } from '../basics/Icon'
import { Text } from '../basics/Text'
import { Button } from '../controls/Button'
import { ListRow } from '../controls/ListRow'
import { Sheet } from '../overlays/Sheet'
import { useDialogs, type Option } from '../overlays/useDialogs'
import { FieldButton } from './FieldButton'
import type { FieldProps } from './FieldFrame'

interface MultiPickerFieldProps extends FieldProps<string[]> {
  options: readonly Option<string>[]
  /** Says where options come from, while there are none. */
  whenEmpty: string
}

function Checklist({
  label,
  value,
  onChange,
  options,
  whenEmpty,
  onClose,
}: MultiPickerFieldProps & { onClose(): void }) {
  const [chosen, setChosen] = useState(value)

  const handleToggle = (id: string) => {
    setChosen(toggled(chosen, id))
    onChange(toggled(chosen, id))
  }

  return (
    <Sheet title={label} onClose={onClose}>
      <View>
        {options.length === 0 && <Text color='quiet'>{whenEmpty}</Text>}
        {options.map(({ value: id, ...row }) => {
          const checked = chosen.includes(id)
          const box = <Icon name={checked ? 'check-square' : 'square'} size={24} color={checked ? 'brand' : 'quiet'} />
          return (
            <ListRow
              key={id}
              {...row}
              role='checkbox'
              aria-checked={checked}
              trailing={box}
              onPress={() => handleToggle(id)}
            />
          )
        })}
      </View>
      <Button label={t('common.done')} onPress={() => onClose()} />
    </Sheet>
  )
}

export function MultiPickerField(props: MultiPickerFieldProps) {
  const { label, hint, value, options } = props
  const { present } = useDialogs()
  const shown = options.filter(option => value.includes(option.value)).map(option => option.label)
  return (
    <FieldButton
      label={label}
      hint={hint}
      icon='chevron-down'
      shown={joinParts(shown, ', ')}
      onPress={() => present(label, close => <Checklist {...props} onClose={close} />)}
    />
  )
}
