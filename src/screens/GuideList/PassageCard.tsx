import { memo } from 'react'
import { fingerprintOf, foreignLanguageOf, sectionName, snippetOf, type PassageMatch } from '@/entities/guide'
import { themedStyles } from '@/shared/appearance'
import { t } from '@/shared/i18n'
import { joinParts } from '@/shared/lib'
import { Icon, Note, RecordCard, Row, Text } from '@/shared/ui'
import { useOpenGuide } from './useOpenGuide'

export const PassageCard = memo(function PassageCard({ match }: { match: PassageMatch }) {
  const { guide, section, heading, text, isOwn } = match
  const otherGuides = match.countOtherGuides()
  const styles = useStyles()
  const openGuide = useOpenGuide()

  return (
    <RecordCard
      testID='guide-passage'
      bar={isOwn ? 'brand' : undefined}
      onPress={() => openGuide({ guideId: guide.id, passage: { section, id: fingerprintOf(text) } })}
    >
      <Row>
        <Icon name={isOwn ? 'star-filled' : 'book-open'} size={16} />
        <Text variant='label' color='brand'>
          {joinParts([guide.title, sectionName(section)])}
        </Text>
      </Row>
      <Note variant='strong' color='text' numberOfLines={2}>
        {heading}
      </Note>
      <Text color='quiet'>
        {snippetOf(match).map((part, index) =>
          part.wanted ? (
            <Text key={index} testID='guide-word' style={styles.wanted}>
              {part.text}
            </Text>
          ) : (
            part.text
          ),
        )}
      </Text>
      <Note variant='caption'>
        {joinParts([foreignLanguageOf(guide), otherGuides > 0 && t('guides.alsoIn', { count: otherGuides })])}
      </Note>
    </RecordCard>
  )
})

const useStyles = themedStyles(palette => ({ wanted: { fontWeight: '700', backgroundColor: palette.brandTint } }))
