import { useState } from 'react'
import { PASSPHRASE_LENGTH, PassphraseFields, passphraseRules, readPersonal, writeBackup } from '@/features/back-up'
import { SaveButton, useForm } from '@/shared/forms'
import { listInWords } from '@/shared/lib'
import { useServices } from '@/shared/records'
import { Banner, FormPage, HeroCard, Progress, useDialogs } from '@/shared/ui'

export function BackupScreen() {
  const services = useServices()
  const { confirm } = useDialogs()
  const [percent, setPercent] = useState(0)

  const acceptsDamage = async () => {
    await readPersonal(services.records)
    const labels = [...new Set(services.records.status.getState().damage.map(({ label }) => label))]
    const message = `Some ${listInWords(labels)} could not be read, and will not be in it. Keep your earlier backup too.`
    return labels.length === 0 || confirm({ title: 'This backup will be incomplete', message, yes: 'Back up the rest' })
  }

  const form = useForm({
    initial: { passphrase: '', again: '' },
    guarded: false,
    rules: ({ values }) => passphraseRules(values.passphrase),
    async save({ passphrase }) {
      setPercent(0)
      const outcome =
        (await acceptsDamage()) &&
        (await writeBackup(services, passphrase, share => setPercent(Math.round(share * 100))))
      return outcome === 'saved' ? { outcome } : undefined
    },
  })

  return (
    <FormPage failedChecks={form.failedChecks}>
      <HeroCard
        icon='lock'
        title='One locked file'
        subtitle='It holds all your records and photos. Keep it somewhere other than this phone.'
      />
      <PassphraseFields
        fields={[
          {
            label: 'Passphrase',
            hint: `At least ${PASSPHRASE_LENGTH} characters. Four unrelated words work well.`,
            ...form.field('passphrase'),
          },
          { label: 'Passphrase again', ...form.field('again') },
        ]}
      />
      <Banner
        icon='key'
        title='Write the passphrase down'
        message='Fernway does not keep it. Without it, nobody can open the backup.'
      />
      {form.saving && <Progress label='Making your backup' share={percent / 100} />}
      <SaveButton form={form} label='Save backup' done='Backup saved' />
    </FormPage>
  )
}
