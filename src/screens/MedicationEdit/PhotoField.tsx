import { PhotoGrid, saveDraft, storePhotos, useAddPhotos, type MedicationValues } from '@/features/edit-medication'
import type { Form } from '@/shared/forms'
import { useServices } from '@/shared/records'

export function PhotoField({ id, form }: { id: string; form: Form<MedicationValues> }) {
  const services = useServices()
  const { value: paths, onChange } = form.field('photoUris')
  const handleAdd = useAddPhotos({
    held: paths.length,
    beforeLeaving: () => saveDraft(services, id, form.values),
    onPicked: uris =>
      form.during(
        storePhotos(services, uris, path => form.set(({ photoUris }) => ({ photoUris: [...photoUris, path] }))),
      ),
  })
  return (
    <PhotoGrid paths={paths} onAdd={handleAdd} onRemove={path => onChange(paths.filter(other => other !== path))} />
  )
}
