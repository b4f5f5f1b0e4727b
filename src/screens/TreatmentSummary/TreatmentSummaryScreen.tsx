import { DocumentPage } from '@/features/print-document'
import { useTreatmentSummary } from '@/features/summarise-treatment'

export function TreatmentSummaryScreen() {
  return <DocumentPage {...useTreatmentSummary()} />
}
