import { useState } from 'react'
import { settings } from '@/entities/settings'
import { useRecords, useSingle } from '@/shared/records'

export function useDisclaimer() {
  const records = useRecords()
  const { disclaimerAccepted } = useSingle(settings)
  const [acceptedForNow, setAcceptedForNow] = useState(false)
  return {
    accepted: disclaimerAccepted || acceptedForNow,
    // Full or damaged storage must not lock anyone out. They are asked again at the next start.
    accept: () =>
      records
        .change(change => change.patchSingle(settings, { disclaimerAccepted: true }))
        .catch(() => setAcceptedForNow(true)),
  }
}
