import { useState } from 'react'
import { PassphraseFields, readBackup, readPersonal } from '@/features/back-up'
import type { PickedArchive } from '@/shared/device'
import { useRecords } from '@/shared/records'
import { Button, FormPage, Text } from '@/shared/ui'
import type { Checked } from './ConfirmRestore'

interface UnlockFormProps {
  file: PickedArchive
  onChecked(checked: Checked): void
  onRefused(error: unknown): void
}

export function UnlockForm({ file, onChecked, onRefused }: UnlockFormProps) {
  const records = useRecords()
  const [passphrase, setPassphrase] = useState('')
  const [state, setState] = useState<'typing' | 'checking' | 'wrong'>('typing')

  const check = async () => {
    setState('checking')
    const backup = passphrase.trim()
      ? await readBackup(file, passphrase, records.kinds, records.migrations)
      : 'wrong-passphrase'
    return backup === 'wrong-passphrase'
      ? setState('wrong')
      : onChecked({ backup, onPhone: await readPersonal(records) })
  }

  const error = state === 'wrong' ? 'Wrong passphrase. Check capitals and spelling. Nothing was changed.' : undefined

  return (
    <FormPage>
      <Text>Enter the passphrase that you chose when you made this backup.</Text>
      <PassphraseFields fields={[{ label: 'Passphrase', value: passphrase, onChange: setPassphrase, error }]} />
      <Button label='Open backup' busy={state === 'checking'} onPress={() => check().catch(onRefused)} />
    </FormPage>
  )
}
