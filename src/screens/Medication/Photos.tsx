import { MEDICATION_LIMITS, type Medication } from '@/entities/medication'
import { attachPhotos } from '@/features/edit-medication'
import { PhotoGrid, storePhotos, useAddPhotos } from '@/shared/photos'
import { useServices } from '@/shared/records'

export function Photos({ medication: { id, photoUris } }: { medication: Medication }) {
  const services = useServices()
  const handleAdd = useAddPhotos({
    room: MEDICATION_LIMITS.photos - photoUris.length,
    async onPicked(uris) {
      const paths: string[] = []
      await storePhotos(services, uris, path => paths.push(path)).finally(() => attachPhotos(services, id, paths))
    },
  })
  return <PhotoGrid limit={MEDICATION_LIMITS.photos} paths={photoUris} onAdd={handleAdd} />
}
