import { usePeriod, useVisitSheet } from '@/features/prepare-visit'
import { DocumentPage, PeriodFields } from '@/features/print-document'
import type { ScreenProps } from '@/shared/routes'

export function VisitSheetScreen({ route }: ScreenProps<'VisitSheet'>) {
  const doctorId = route.params?.doctorId
  const { range, fields } = usePeriod(doctorId)
  return (
    <DocumentPage {...useVisitSheet(doctorId, range)}>
      <PeriodFields {...fields} />
    </DocumentPage>
  )
}
