import { MEDICATION_LIMITS } from '@/entities/medication'
import { saveDraft, type MedicationValues } from '@/features/edit-medication'
import type { Form } from '@/shared/forms'
import { PhotoGrid, storePhotos, useAddPhotos } from '@/shared/photos'
import { useServices } from '@/shared/records'

export function PhotoField({ id, form }: { id: string; form: Form<MedicationValues> }) {
  const services = useServices()
  const { value: paths, onChange } = form.field('photoUris')
  const handleAdd = useAddPhotos({
    room: MEDICATION_LIMITS.photos - paths.length,
    beforeLeaving: () => saveDraft(services, id, form.values),
    onPicked: uris =>
      form.during(
        storePhotos(services, uris, path => form.set(({ photoUris }) => ({ photoUris: [...photoUris, path] }))),
      ),
  })
  return (
    <PhotoGrid
      limit={MEDICATION_LIMITS.photos}
      paths={paths}
      onAdd={handleAdd}
      onRemove={path => onChange(paths.filter(other => other !== path))}
    />
  )
}
