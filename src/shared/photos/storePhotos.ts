import { failureOf, type PhotoEncoding, type PhotoSize } from '@/shared/device'
import { t } from '@/shared/i18n'
import { ExplainedError, newId } from '@/shared/lib'
import type { Services } from '@/shared/records'
import { releasePhotos } from './loosePhotos'

const LONGEST_EDGE = 1600
const QUALITY = 0.7

/** Never enlarged, and always re-encoded, so that the photo's location data goes. */
function encodingFor({ width, height }: PhotoSize): PhotoEncoding {
  const resize = width >= height ? { width: LONGEST_EDGE } : { height: LONGEST_EDGE }
  return Math.max(width, height) > LONGEST_EDGE ? { resize, quality: QUALITY } : { quality: QUALITY }
}

/** Resizes picked photos into the private folder, one at a time to spare memory. */
export async function storePhotos(
  { records, device }: Services,
  uris: readonly string[],
  onStored: (path: string) => void,
) {
  try {
    for (const uri of uris) {
      const path = `photos/${newId()}.jpg`
      const size = await device.photos.measure(uri).catch((cause: unknown) => {
        throw new ExplainedError(t('photos.notAPhoto'), { cause })
      })
      await records.change(change => releasePhotos(change, [path]))
      await device.photos.keep(uri, path, encodingFor(size)).catch((cause: unknown) => {
        throw failureOf(t('photos.photoNotAdded'), cause)
      })
      onStored(path)
    }
  } finally {
    await device.photos.clearTemporary()
  }
}
