import { useEffect, useState } from 'react'
import { pickBackup } from '@/features/back-up'
import { useDevice, type PickedArchive } from '@/shared/device'
import { explain } from '@/shared/lib'
import { Banner, Button, HeroCard, Page } from '@/shared/ui'
import { ConfirmRestore, type Checked } from './ConfirmRestore'
import { UnlockForm } from './UnlockForm'

export function RestoreScreen() {
  const { archive } = useDevice()
  const [{ file, checked, refusal }, setStep] = useState<{ file?: PickedArchive; checked?: Checked; refusal?: string }>(
    {},
  )
  const refuse = (error: unknown) => setStep({ refusal: explain(error) })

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
      <HeroCard
        icon='upload'
        title='Bring your records back'
        subtitle='Nothing changes until you have seen what the backup holds.'
      />
      {refusal ? <Banner urgent tone='danger' title='That file cannot be restored' message={refusal} /> : null}
      <Button
        icon='folder'
        label='Choose backup file'
        onPress={() => pickBackup(archive).then(picked => setStep({ file: picked }), refuse)}
      />
    </Page>
  )
}
