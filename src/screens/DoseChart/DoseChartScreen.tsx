import { useChartDays, useDoseChart } from '@/features/chart-doses'
import { DocumentPage, PeriodFields } from '@/features/print-document'
import { t } from '@/shared/i18n'
import { Note } from '@/shared/ui'

export function DoseChartScreen() {
  const { range, fields } = useChartDays()
  return (
    <DocumentPage build={useDoseChart(range)}>
      <Note variant='body'>{t('doseChart.purpose')}</Note>
      <PeriodFields {...fields} />
    </DocumentPage>
  )
}
