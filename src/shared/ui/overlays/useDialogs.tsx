import { useMemo } from 'react'
import { View } from 'react-native'
import { Icon, type IconName } from '../basics/Icon'
import { Button } from '../controls/Button'
import { ListRow } from '../controls/ListRow'
import { Dialog } from './Dialog'
import { useLayers } from './layers'
import { Sheet } from './Sheet'

export interface Option<T> {
  value: T
  label: string
  detail?: string
  icon?: IconName
  danger?: boolean
}

interface Question {
  title: string
  message?: string
  yes: string
  no?: string
  danger?: boolean
}

export function useDialogs() {
  const { present } = useLayers()
  return useMemo(() => {
    const tell = (title: string, message: string) =>
      present(title, close => (
        <Dialog title={title} message={message}>
          <Button label='OK' onPress={() => close()} />
        </Dialog>
      ))

    /** False also when the dialog is dismissed. */
    const confirm = ({ title, message, yes, no = 'Cancel', danger }: Question) =>
      present<boolean>(title, close => (
        <Dialog title={title} message={message}>
          <Button label={yes} tone={danger ? 'danger' : 'brand'} onPress={() => close(true)} />
          <Button label={no} look='outlined' onPress={() => close(false)} />
        </Dialog>
      )).then(Boolean)

    /** A sheet where a tap picks and closes. With `current` it is a picker, and otherwise a menu. */
    const choose = <T,>(title: string, options: readonly Option<T>[], current?: { value: T }) =>
      present<Option<T>>(title, close => (
        <Sheet title={title} onClose={close}>
          <View role={current && 'radiogroup'} aria-label={current && title}>
            {options.map((option, index) => {
              const { value, ...row } = option
              const checked = current && value === current.value
              return (
                <ListRow
                  key={index}
                  {...row}
                  role={current ? 'radio' : 'button'}
                  aria-checked={checked}
                  trailing={checked ? <Icon name='check' /> : null}
                  onPress={() => close(option)}
                />
              )
            })}
          </View>
        </Sheet>
      ))

    return { present, tell, confirm, choose }
  }, [present])
}
