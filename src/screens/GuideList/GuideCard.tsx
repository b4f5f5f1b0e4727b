import { memo } from 'react'
import { Keyboard } from 'react-native'
import { SECTION_NAMES, type GuideSummary, type SectionKey } from '@/entities/guide'
import { useTextRoom } from '@/shared/device'
import { useRouter } from '@/shared/routes'
import { Icon, Note, RecordCard, Text } from '@/shared/ui'

export interface ListedGuide extends GuideSummary {
  synonym?: string
  /** Set on a pinned guide. */
  lastRead?: SectionKey
}

export const GuideCard = memo(function GuideCard({ guide }: { guide: ListedGuide }) {
  const { id, title, summary, synonym, lastRead } = guide
  const router = useRouter()
  const { cramped } = useTextRoom()

  const handlePress = () => {
    Keyboard.dismiss()
    router.navigate('GuideDetail', { guideId: id })
  }

  return (
    <RecordCard
      accent={Boolean(lastRead)}
      leading={lastRead && <Icon name='star-filled' size={24} />}
      trailing={!cramped && <Icon name='chevron-right' color='quiet' />}
      onPress={handlePress}
    >
      <Text variant='strong'>{title}</Text>
      <Note variant='label' color='brand'>
        {synonym && `Also listed as ${synonym}`}
      </Note>
      <Note>{lastRead ? `Continue with ${SECTION_NAMES[lastRead]}` : summary}</Note>
    </RecordCard>
  )
})
