import type { Medication } from '@/entities/medication'
import { attachPhotos, PhotoGrid, storePhotos, useAddPhotos } from '@/features/edit-medication'
import { useServices } from '@/shared/records'

export function Photos({ medication: { id, photoUris } }: { medication: Medication }) {
  const services = useServices()
  const handleAdd = useAddPhotos({
    held: photoUris.length,
    async onPicked(uris) {
      const paths: string[] = []
      await storePhotos(services, uris, path => paths.push(path)).finally(() => attachPhotos(services, id, paths))
    },
  })
  return <PhotoGrid paths={photoUris} onAdd={handleAdd} />
}
