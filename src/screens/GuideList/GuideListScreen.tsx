import { memo, useCallback, useDeferredValue, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useGuideList } from '@/entities/guide'
import { StartCard } from '@/features/get-started'
import { GuideIndexPending } from '@/features/refresh-guides'
import { SIZE, SPACE } from '@/shared/appearance'
import { t } from '@/shared/i18n'
import { ListPage, Row, SearchField, Stack } from '@/shared/ui'
import { LetterButton } from './LetterButton'
import { useAllGuides } from './useAllGuides'
import { useSearchResults } from './useSearchResults'

interface GuidesProps {
  query: string
  /** A new object for each jump, so that the same letter twice returns to it. */
  jump: { letter: string } | undefined
  onShowAll(): void
}

/** One list serves both uses, since a new one would not know that the keyboard is up. */
const Guides = memo(function Guides({ query, jump, onShowAll }: GuidesProps) {
  const all = useAllGuides(jump?.letter, onShowAll)
  const found = useSearchResults(query, onShowAll)
  return <ListPage {...(query ? found : all)} hasFields contentKey={query || jump} renderItem={({ row }) => row} />
})

export function GuideListScreen() {
  const { guides } = useGuideList()
  const { left, right } = useSafeAreaInsets()
  const [typed, setTyped] = useState('')
  const [jump, setJump] = useState<GuidesProps['jump']>()
  const query = useDeferredValue(typed.trim())

  const handleType = useCallback((text: string) => {
    setTyped(text)
    setJump(undefined)
  }, [])
  const handleShowAll = useCallback(() => handleType(''), [handleType])

  if (guides.length === 0) {
    return <GuideIndexPending header={<StartCard />} />
  }
  return (
    <View style={styles.fill}>
      <Row style={[styles.bar, { paddingLeft: SPACE.md + left, paddingRight: SPACE.md + right }]}>
        <Stack grow>
          <SearchField label={t('guides.search')} value={typed} onChange={handleType} />
        </Stack>
        {!typed && <LetterButton guides={guides} onJump={letter => setJump({ letter })} />}
      </Row>
      <Guides query={query} jump={jump} onShowAll={handleShowAll} />
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { alignSelf: 'center', width: '100%', maxWidth: SIZE.readable, paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
})
