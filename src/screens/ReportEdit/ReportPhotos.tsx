import { REPORT_PHOTOS, saveReportDraft, type ReportValues } from '@/features/log-results'
import type { Form } from '@/shared/forms'
import { toggled } from '@/shared/lib'
import { PhotoGrid, storePhotos, useAddPhotos } from '@/shared/photos'
import { useServices } from '@/shared/records'

export function ReportPhotos({ id, form }: { id: string; form: Form<ReportValues> }) {
  const services = useServices()
  const paths = form.values.photoUris
  const toggle = (path: string) => form.set(({ photoUris }) => ({ photoUris: toggled(photoUris, path) }))
  const handleAdd = useAddPhotos({
    room: REPORT_PHOTOS - paths.length,
    beforeLeaving: () => saveReportDraft(services, id, form.values),
    onPicked: uris => form.during(storePhotos(services, uris, toggle)),
  })
  return <PhotoGrid limit={REPORT_PHOTOS} paths={paths} onAdd={handleAdd} onRemove={toggle} />
}
