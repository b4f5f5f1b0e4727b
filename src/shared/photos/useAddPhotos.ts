import { useDevice, type PhotoSource } from '@/shared/device'
import { t } from '@/shared/i18n'
import { useDialogs, type Action, type Option } from '@/shared/ui'

interface PhotoTaker {
  /** How many more may be added. */
  room: number
  /** Runs before the app is left for the camera or the library. */
  beforeLeaving?(): Promise<unknown>
  onPicked(uris: string[]): Promise<unknown>
}

export function useAddPhotos({ room, beforeLeaving, onPicked }: PhotoTaker) {
  const { photos, system } = useDevice()
  const { ask, choose } = useDialogs()

  async function offerAnotherWay(source: PhotoSource, denied: boolean) {
    const answers: Option<Action>[] = [
      ...(source === 'camera' ? [{ label: t('photos.fromLibrary'), value: () => addFrom('library') }] : []),
      ...(denied ? [{ label: t('common.openSettings'), value: () => system.openSettings() }] : []),
    ]
    const message = t(denied ? `photos.allow.${source}` : 'photos.photoUnavailable')
    const action = await ask({ title: t(`photos.cannotUse.${source}`), message }, answers)
    await action?.()
  }

  async function addFrom(source: PhotoSource) {
    await beforeLeaving?.()
    const outcome = await photos.pick(source, room)
    if (typeof outcome === 'object') {
      await onPicked(outcome.uris)
    } else if (outcome !== 'cancelled') {
      await offerAnotherWay(source, outcome === 'denied')
    }
  }

  return async () => {
    const source = await choose<PhotoSource>(t('photos.addPhoto'), [
      { value: 'camera', label: t('photos.takePhoto'), icon: 'camera' },
      { value: 'library', label: t('photos.fromLibrary'), icon: 'image' },
    ])
    return source && addFrom(source.value)
  }
}
