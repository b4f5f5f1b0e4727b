import { useState } from 'react'
import { restoreBackup, type Backup, type Holding } from '@/features/back-up'
import { reconcileCalendar, useCalendar } from '@/features/calendar-link'
import { t } from '@/shared/i18n'
import { capitalised, formatInstant } from '@/shared/lib'
import { useServices } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { Banner, Button, Card, Note, Page, Text, useToast } from '@/shared/ui'

export interface Checked {
  backup: Backup
  onPhone: Holding[]
}

const countsOf = (holdings: readonly Holding[]) =>
  holdings.flatMap(({ kind, records }) =>
    records.length > 0 ? `${capitalised(t(kind.label))}: ${records.length}` : [],
  )

export function ConfirmRestore({ backup, onPhone }: Checked) {
  const services = useServices()
  const router = useRouter()
  const calendar = useCalendar()
  const toast = useToast()
  const [busy, setBusy] = useState(false)
  const replaced = countsOf(onPhone)

  const handleRestore = async () => {
    setBusy(true)
    await restoreBackup(services, backup).finally(() => setBusy(false))
    await reconcileCalendar(services)
    await calendar.offerAgain()
    toast.show('Backup restored')
    return router.isFocused() && router.popToTop()
  }

  return (
    <Page>
      <Card accent>
        <Text role='heading' variant='heading'>{`Backup from ${formatInstant(backup.madeAt)}`}</Text>
        <Text>{[...countsOf(backup.holdings), `Photos: ${backup.photos.length}`].join('\n')}</Text>
      </Card>
      {replaced.length > 0 ? (
        <Banner title='It replaces everything now on this phone' message={replaced.join('\n')} />
      ) : (
        <Note variant='body'>This phone has no records for it to replace.</Note>
      )}
      <Button
        label={replaced.length > 0 ? 'Replace and restore' : 'Restore'}
        tone={replaced.length > 0 ? 'danger' : 'brand'}
        busy={busy}
        onPress={handleRestore}
      />
      <Button look='outlined' label='Cancel' disabled={busy} onPress={() => router.goBack()} />
    </Page>
  )
}
