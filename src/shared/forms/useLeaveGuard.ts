import { usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'
import { useRouter } from '@/shared/routes'
import { useDialogs } from '@/shared/ui'

/** Asks before the screen closes on unsaved typing. Set the returned ref to let it close. */
export function useLeaveGuard(unsaved: boolean) {
  const router = useRouter()
  const { confirm } = useDialogs()
  const leaving = useRef(false)

  usePreventRemove(unsaved, async ({ data }) => {
    const agreed =
      leaving.current ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'What you changed here has not been saved.',
        yes: 'Discard',
        no: 'Keep editing',
        danger: true,
      }))
    if (agreed) {
      router.dispatch(data.action)
    }
  })

  return leaving
}
