import { usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'
import { t } from '@/shared/i18n'
import { useRouter } from '@/shared/routes'
import { useDialogs } from '@/shared/ui'
import { useCountAsUnsaved } from './unsavedForms'

/** Asks before the screen closes on unsaved typing. Set the returned ref to let it close. */
export function useLeaveGuard(unsaved: boolean) {
  const router = useRouter()
  const { confirm } = useDialogs()
  const leaving = useRef(false)
  useCountAsUnsaved(unsaved)

  usePreventRemove(unsaved, async ({ data }) => {
    const agreed =
      leaving.current ||
      (await confirm({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        yes: t('common.discard'),
        no: t('common.keepEditing'),
        danger: true,
      }))
    if (agreed) {
      router.dispatch(data.action)
    }
  })

  return leaving
}
