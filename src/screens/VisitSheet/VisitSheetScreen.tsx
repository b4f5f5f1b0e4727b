import type { ReactNode } from 'react'
import { usePeriod, useVisitSheet } from '@/features/prepare-visit'
import { DocumentPage, PeriodFields } from '@/features/print-document'
import type { DayRange } from '@/shared/lib'
import type { ScreenProps } from '@/shared/routes'

/** Apart from the period's fields, so that the page is not drawn again as each log arrives. */
function Sheet({ doctorId, range, children }: { doctorId?: string; range: DayRange; children: ReactNode }) {
  return <DocumentPage {...useVisitSheet(doctorId, range)}>{children}</DocumentPage>
}

export function VisitSheetScreen({ route }: ScreenProps<'VisitSheet'>) {
  const doctorId = route.params?.doctorId
  const { range, fields } = usePeriod(doctorId)
  return (
    <Sheet doctorId={doctorId} range={range}>
      <PeriodFields {...fields} />
    </Sheet>
  )
}
