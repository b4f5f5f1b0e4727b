import { fingerprintOf, guideIndex, guideTexts, savedCopies, type GuideText } from '@/entities/guide'
import type { StoragePort } from '@/shared/device'
import type { Language } from '@/shared/i18n'
import { groupBy } from '@/shared/lib'
import { decodeRecords, parsePage, type Records } from '@/shared/records'

const GUIDES_A_VOLUME = 8
/** Raise it when passages are split, stemmed or stored in another way. Every volume is then built again. */
const VOLUME_FORMAT = 1

export interface VolumePlan {
  /** It changes with any of the copies, so a stored volume's key says whether it is current. */
  name: string
  language: Language
  copyNames: string[]
}

/** The volumes that the saved guides call for. Neighbours share one, since they arrive together and often share text. */
export function planVolumes(records: Records, language: Language): VolumePlan[] {
  const copies = savedCopies(records, language)
  const ids = records.all(guideIndex[language]).map(({ id }) => id)
  const groups = groupBy(ids.entries(), ([position]) => Math.floor(position / GUIDES_A_VOLUME))
  return [...groups.values()].flatMap(group => {
    const copyNames = group.flatMap(([, id]) => copies.get(id) ?? [])
    const name = [language, VOLUME_FORMAT, fingerprintOf(copyNames.join())].join('.')
    return copyNames.length > 0 ? { name, language, copyNames } : []
  })
}

/** Straight from storage, since the records would keep every guide in memory. A damaged copy is left out. */
export async function readCopies(storage: StoragePort, { language, copyNames }: VolumePlan): Promise<GuideText[]> {
  const kind = guideTexts[language]
  const texts: GuideText[] = []
  for (const name of copyNames) {
    const page = parsePage((await storage.read(`${kind.key}/${name}`)) ?? '')
    const decoded = page && decodeRecords(kind, page)
    texts.push(...(typeof decoded === 'object' ? decoded.records : []))
  }
  return texts
}
