import { useState } from 'react'
import { buildSpreadsheets } from '@/features/export-spreadsheets'
import { t } from '@/shared/i18n'
import { useCopyNotice } from '@/shared/printing'
import { useServices } from '@/shared/records'
import { ListRow, useDialogs } from '@/shared/ui'

export function ExportRow() {
  const { records, device } = useServices()
  const askBeforeCopy = useCopyNotice()
  const { confirm, explainFailure } = useDialogs()
  const [busy, setBusy] = useState(false)

  async function share() {
    setBusy(true)
    const { files, isWhole } = await buildSpreadsheets(records).finally(() => setBusy(false))
    const question = { title: t('spreadsheets.notWhole'), message: t('spreadsheets.notWholeMessage') }
    if (isWhole || (await confirm({ ...question, yes: t('spreadsheets.export') }))) {
      await device.documents.shareFiles(files)
    }
  }

  const handlePress = async () => {
    if (await askBeforeCopy([{ value: true, label: t('spreadsheets.export') }])) {
      await share().catch(explainFailure(t('spreadsheets.failed')))
    }
  }

  return (
    <ListRow
      icon='grid'
      label={t('spreadsheets.title')}
      detail={t(busy ? 'spreadsheets.preparing' : 'spreadsheets.detail')}
      onPress={handlePress}
    />
  )
}
