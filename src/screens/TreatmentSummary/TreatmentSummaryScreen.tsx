import { carePlan, followUps, treatments } from '@/entities/care-plan'
import { doctors } from '@/entities/doctor'
import { usePlans } from '@/entities/medication'
import { DocumentPage } from '@/features/print-document'
import { useToday } from '@/shared/device'
import { useAll, useSingle } from '@/shared/records'
import { treatmentSummary } from './treatmentSummary'

export function TreatmentSummaryScreen() {
  const document = treatmentSummary({
    plan: useSingle(carePlan),
    treatments: useAll(treatments),
    followUps: useAll(followUps),
    doctors: useAll(doctors),
    medications: usePlans(),
    today: useToday(),
  })
  return <DocumentPage document={document} />
}
