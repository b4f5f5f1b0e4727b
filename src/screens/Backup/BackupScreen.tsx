import { useState } from 'react'
import {
  isIncomplete,
  PASSPHRASE_LENGTH,
  PassphraseFields,
  passphraseRules,
  readContents,
  writeBackup,
  type Contents,
} from '@/features/back-up'
import { SaveButton, useForm } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { joinParts, listInWords } from '@/shared/lib'
import { useServices } from '@/shared/records'
import { Banner, FormPage, HeroCard, Progress, useDialogs } from '@/shared/ui'

function describeGaps({ unsound, missingPhotos }: Contents): string {
  return joinParts(
    [
      unsound.length > 0 && t('backup.lacksRecords', { records: listInWords(unsound.map(label => t(label))) }),
      missingPhotos > 0 && t('backup.lacksPhotos', { count: missingPhotos }),
      t('backup.keepEarlier'),
    ],
    ' ',
  )
}

export function BackupScreen() {
  const services = useServices()
  const { confirm } = useDialogs()
  const [percent, setPercent] = useState(0)

  const form = useForm({
    initial: { passphrase: '', again: '' },
    guarded: false,
    rules: ({ values }) => passphraseRules(values.passphrase),
    async save({ passphrase }) {
      setPercent(0)
      const contents = await readContents(services)
      const question = { title: t('backup.incomplete'), message: describeGaps(contents), yes: t('backup.backUpRest') }
      if (isIncomplete(contents) && !(await confirm(question))) {
        return undefined
      }
      const outcome = await writeBackup(services, passphrase, share => setPercent(Math.round(share * 100)))
      return outcome === 'saved' ? { outcome } : undefined
    },
  })

  return (
    <FormPage failedChecks={form.failedChecks}>
      <HeroCard icon='lock' title={t('backup.heroTitle')} subtitle={t('backup.heroMessage')} />
      <PassphraseFields
        fields={[
          {
            label: t('backup.passphrase'),
            hint: t('backup.passphraseHint', { least: PASSPHRASE_LENGTH }),
            ...form.field('passphrase'),
          },
          { label: t('backup.passphraseAgain'), ...form.field('again') },
        ]}
      />
      <Banner icon='key' title={t('backup.writeItDown')} message={t('backup.notKept')} />
      {form.saving && <Progress label={t('backup.making')} share={percent / 100} />}
      <SaveButton form={form} label={t('backup.save')} done={t('backup.saved')} />
    </FormPage>
  )
}
