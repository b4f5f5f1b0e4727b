import { useLayoutEffect } from 'react'
import { TextSizeButton } from '@/features/read-guide'
import { SIZE, SPACE, TYPE } from '@/shared/appearance'
import { useTextRoom } from '@/shared/device'
import { t } from '@/shared/i18n'
import { useRouter } from '@/shared/routes'
import { IconButton, type Action } from '@/shared/ui'

const BUTTONS_WIDTH = 3 * SIZE.touch + SPACE.lg
const LETTER_WIDTH = 0.58 * TYPE.heading.fontSize

interface ReaderHeader {
  title: string
  pinned: boolean
  onTogglePin: Action
}

/** The header grows to fit its title, so a long one goes in the page, where it scrolls away. */
export function useReaderHeader({ title, pinned, onTogglePin }: ReaderHeader) {
  const router = useRouter()
  const { width, fontScale, cramped } = useTextRoom()
  const lineLength = (width - BUTTONS_WIDTH) / (LETTER_WIDTH * fontScale)
  const lines = cramped ? 1 : 2
  const showsTitle = title.length <= lines * lineLength && title.split(' ').every(word => word.length <= lineLength)

  useLayoutEffect(() => {
    router.setOptions({
      title: showsTitle ? title : t('guides.guide'),
      headerRight: () => (
        <>
          <TextSizeButton />
          <IconButton
            icon={pinned ? 'star-filled' : 'star'}
            label={t(pinned ? 'guides.unpin' : 'guides.pin')}
            onPress={onTogglePin}
          />
        </>
      ),
    })
  }, [router, title, showsTitle, pinned, onTogglePin])

  return { showsTitle }
}
