import { useMemo } from 'react'
import { View } from 'react-native'
import { t } from '@/shared/i18n'
import { explain } from '@/shared/lib'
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
  no?: string
}

export function useDialogs() {
  const { present } = useLayers()
  return useMemo(() => {
    const tell = (title: string, message: string) =>
      present(title, close => (
        <Dialog title={title} message={message}>
          <Button label={t('common.ok')} onPress={() => close()} />
        </Dialog>
      ))

    const explainFailure = (title: string) => (error: unknown) => tell(title, explain(error))

    /** The first answer is the suggested one. Gives nothing when the dialog is declined or dismissed. */
    const ask = <const T,>({ title, message, no = t('common.cancel') }: Question, answers: readonly Option<T>[]) =>
      present<T>(title, close => (
        <Dialog title={title} message={message}>
          {answers.map(({ value, label, danger }, index) => (
            <Button
              key={label}
              label={label}
              look={index === 0 ? 'filled' : 'outlined'}
              tone={danger ? 'danger' : 'brand'}
              onPress={() => close(value)}
            />
          ))}
          <Button label={no} look='outlined' onPress={() => close()} />
        </Dialog>
      ))

    const confirm = ({ yes, danger, ...question }: Question & { yes: string; danger?: boolean }) =>
      ask(question, [{ value: true, label: yes, danger }]).then(Boolean)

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

    return { present, tell, explainFailure, ask, confirm, choose }
  }, [present])
}
