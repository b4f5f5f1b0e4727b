import { useState } from 'react'
import { t } from '@/shared/i18n'
import { SwitchRow, TextField, type FieldProps } from '@/shared/ui'

export function PassphraseFields({ fields }: { fields: readonly FieldProps<string>[] }) {
  const [shown, setShown] = useState(false)
  return (
    <>
      {fields.map(field => (
        <TextField key={field.label} secureTextEntry={!shown} autoCapitalize='none' autoCorrect={false} {...field} />
      ))}
      <SwitchRow label={t('backup.showPassphrase')} value={shown} onChange={setShown} />
    </>
  )
}
