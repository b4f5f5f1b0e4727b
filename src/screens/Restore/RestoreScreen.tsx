import { useEffect, useState } from 'react'
import { pickBackup } from '@/features/back-up'
import { failureOf, useDevice, type PickedArchive } from '@/shared/device'
import { t } from '@/shared/i18n'
import { Banner, Button, HeroCard, Page } from '@/shared/ui'
import { ConfirmRestore } from './ConfirmRestore'
import type { Checked } from './CountTable'
import { UnlockForm } from './UnlockForm'

export function RestoreScreen() {
  const { archive } = useDevice()
  const [{ file, checked, fault }, setStep] = useState<{ file?: PickedArchive; checked?: Checked; fault?: string }>({})
  const refuse = (error: unknown) => setStep({ fault: failureOf(t('backup.notOpened'), error).message })

  useEffect(
    () => () => {
      // What cannot be removed now goes at the next start.
      file?.close().catch(() => undefined)
    },
    [file],
  )

  if (checked) {
    return <ConfirmRestore {...checked} />
  }
  if (file) {
    return <UnlockForm file={file} onChecked={next => setStep({ file, checked: next })} onRefused={refuse} />
  }
  return (
    <Page>
      <HeroCard icon='upload' title={t('backup.restoreTitle')} subtitle={t('backup.restoreMessage')} />
      {fault ? <Banner urgent tone='danger' title={t('backup.fileRefused')} message={fault} /> : null}
      <Button
        icon='folder'
        label={t('backup.chooseFile')}
        onPress={() => pickBackup(archive).then(picked => setStep({ file: picked }), refuse)}
      />
    </Page>
  )
}
