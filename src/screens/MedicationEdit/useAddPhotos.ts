import { MEDICATION_LIMITS } from '@/entities/medication'
import { saveDraft, storePhotos, type MedicationValues } from '@/features/edit-medication'
import type { PhotoSource } from '@/shared/device'
import type { Form } from '@/shared/forms'
import { useServices } from '@/shared/records'
import { useDialogs, type Action, type Option } from '@/shared/ui'

const LIBRARY = 'Choose from library'

export function useAddPhotos(id: string, form: Form<MedicationValues>) {
  const services = useServices()
  const { photos, system } = services.device
  const { ask, choose } = useDialogs()

  async function offerAnotherWay(source: PhotoSource, denied: boolean) {
    const what = source === 'camera' ? 'camera' : 'photo library'
    const answers: Option<Action>[] = [
      ...(source === 'camera' ? [{ label: LIBRARY, value: () => addFrom('library') }] : []),
      ...(denied ? [{ label: 'Open settings', value: () => system.openSettings() }] : []),
    ]
    const message = denied
      ? `To allow it, give Fernway ${what} permission in your phone’s settings.`
      : 'It is not available just now.'
    const action = await ask({ title: `Fernway cannot use the ${what}`, message }, answers)
    await action?.()
  }

  async function addFrom(source: PhotoSource) {
    await saveDraft(services, id, form.values)
    const outcome = await photos.pick(source, MEDICATION_LIMITS.photos - form.values.photoUris.length)
    if (typeof outcome === 'object') {
      await form.during(
        storePhotos(services, outcome.uris, path => form.set(({ photoUris }) => ({ photoUris: [...photoUris, path] }))),
      )
    } else if (outcome !== 'cancelled') {
      await offerAnotherWay(source, outcome === 'denied')
    }
  }

  return async () => {
    const source = await choose<PhotoSource>('Add photo', [
      { value: 'camera', label: 'Take a photo', icon: 'camera' },
      { value: 'library', label: LIBRARY, icon: 'image' },
    ])
    await (source && addFrom(source.value))
  }
}
