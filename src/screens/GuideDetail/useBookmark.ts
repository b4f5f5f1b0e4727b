import { useCallback, useState } from 'react'
import { guidePins, type SectionKey } from '@/entities/guide'
import { useRecord, useRecords } from '@/shared/records'
import { useToast } from '@/shared/ui'

/** The open section and the guide's pin. Reading leaves a trace only in a guide that the user has pinned. */
export function useBookmark(id: string) {
  const records = useRecords()
  const toast = useToast()
  const pin = useRecord(guidePins, id)
  const [section, setSection] = useState<SectionKey>(pin?.section ?? 'overview')

  const openSection = async (next: SectionKey) => {
    setSection(next)
    if (pin) {
      await records.change(change => change.patch(guidePins, id, { section: next }))
    }
  }

  const togglePin = useCallback(async () => {
    await records.change(change => (pin ? change.remove(guidePins, pin) : change.put(guidePins, { id, section })))
    toast.show(pin ? 'Removed from My guides' : 'Pinned to My guides')
  }, [records, toast, pin, id, section])

  return { section, openSection, pinned: pin !== undefined, togglePin }
}
