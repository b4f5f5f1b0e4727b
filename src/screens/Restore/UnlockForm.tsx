import { useState } from 'react'
import { PassphraseFields, readBackup, readContents } from '@/features/back-up'
import type { PickedArchive } from '@/shared/device'
import { t } from '@/shared/i18n'
import { useServices } from '@/shared/records'
import { Button, FormPage, Text } from '@/shared/ui'
import type { Checked } from './CountTable'

interface UnlockFormProps {
  file: PickedArchive
  onChecked(checked: Checked): void
  onRefused(error: unknown): void
}

export function UnlockForm({ file, onChecked, onRefused }: UnlockFormProps) {
  const services = useServices()
  const [passphrase, setPassphrase] = useState('')
  const [state, setState] = useState<'typing' | 'checking' | 'wrong'>('typing')

  const check = async () => {
    setState('checking')
    const backup = passphrase.trim() ? await readBackup(file, passphrase, services.records) : 'wrong-passphrase'
    return backup === 'wrong-passphrase'
      ? setState('wrong')
      : onChecked({ backup, onPhone: await readContents(services) })
  }

  const error = state === 'wrong' ? t('backup.wrongPassphrase') : undefined

  return (
    <FormPage>
      <Text>{t('backup.enterPassphrase')}</Text>
      <PassphraseFields
        fields={[{ label: t('backup.passphrase'), value: passphrase, onChange: setPassphrase, error }]}
      />
      <Button label={t('backup.open')} busy={state === 'checking'} onPress={() => check().catch(onRefused)} />
    </FormPage>
  )
}
