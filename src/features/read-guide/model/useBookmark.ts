import { useCallback, useMemo, useState } from 'react'
import { guidePins, useGuideList, type SectionKey } from '@/entities/guide'
import { t } from '@/shared/i18n'
import { useAll, useRecords } from '@/shared/records'
import { useToast } from '@/shared/ui'

/** The open section and the guide's pin. Reading leaves a trace only in a guide that the user has pinned. */
export function useBookmark(id: string, firstSection?: SectionKey) {
  const records = useRecords()
  const toast = useToast()
  const allPins = useAll(guidePins)
  const { byId } = useGuideList()
  // A pin may be under an id that the guide had before.
  const pins = useMemo(() => allPins.filter(pin => byId.get(pin.id)?.id === id), [allPins, byId, id])
  const pinned = pins.length > 0
  const [section, setSection] = useState<SectionKey>(firstSection ?? pins[0]?.section ?? 'overview')

  const openSection = async (next: SectionKey) => {
    setSection(next)
    if (pinned) {
      await records.change(change => pins.forEach(pin => change.patch(guidePins, pin.id, { section: next })))
    }
  }

  const togglePin = useCallback(async () => {
    await records.change(change =>
      pinned ? pins.forEach(pin => change.remove(guidePins, pin)) : change.put(guidePins, { id, section }),
    )
    toast.show(t(pinned ? 'guides.unpinned' : 'guides.pinned'))
  }, [records, toast, pins, pinned, id, section])

  return { section, openSection, pinned, togglePin }
}
