import { memo } from 'react'
import { sectionName } from '@/entities/guide'
import type { OwnGuide } from '@/features/read-guide'
import { useTextRoom } from '@/shared/device'
import { t } from '@/shared/i18n'
import { Icon, Note, RecordCard } from '@/shared/ui'
import { GuideTitle } from './GuideTitle'
import { useOpenGuide } from './useOpenGuide'

export const OwnGuideCard = memo(function OwnGuideCard({ guide }: { guide: OwnGuide }) {
  const { id, lastRead } = guide
  const openGuide = useOpenGuide()
  const { cramped } = useTextRoom()

  return (
    <RecordCard
      accent
      leading={<Icon name={lastRead ? 'star-filled' : 'clipboard'} size={24} />}
      trailing={!cramped && <Icon name='chevron-right' color='quiet' />}
      onPress={() => openGuide({ guideId: id })}
    >
      <GuideTitle guide={guide} />
      <Note>{lastRead ? t('guides.continueWith', { section: sectionName(lastRead) }) : t('guides.fromPlan')}</Note>
    </RecordCard>
  )
})
