import { useDeferredValue, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useGuideList } from '@/entities/guide'
import { StartCard } from '@/features/get-started'
import { GuideIndexPending } from '@/features/refresh-guides'
import { usePassageIndexing } from '@/features/search-guides'
import { SIZE, SPACE } from '@/shared/appearance'
import { t } from '@/shared/i18n'
import { Row, SearchField, Stack } from '@/shared/ui'
import { AllGuides } from './AllGuides'
import { LetterButton } from './LetterButton'
import { SearchResults } from './SearchResults'

export function GuideListScreen() {
  const { guides } = useGuideList()
  const { left, right } = useSafeAreaInsets()
  const [typed, setTyped] = useState('')
  const [jump, setJump] = useState<{ letter?: string; count: number }>({ count: 0 })
  const query = useDeferredValue(typed.trim())
  usePassageIndexing()

  const handleJump = (letter?: string) => setJump(({ count }) => ({ letter, count: count + 1 }))
  const handleType = (text: string) => {
    setTyped(text)
    setJump(({ count }) => ({ count }))
  }

  if (guides.length === 0) {
    return <GuideIndexPending header={<StartCard />} />
  }
  return (
    <View style={styles.fill}>
      <Row style={[styles.bar, { paddingLeft: SPACE.md + left, paddingRight: SPACE.md + right }]}>
        <Stack grow>
          <SearchField label={t('guides.search')} value={typed} onChange={handleType} />
        </Stack>
        {!typed && <LetterButton guides={guides} onJump={handleJump} />}
      </Row>
      {query ? (
        <SearchResults query={query} onClear={setTyped} />
      ) : (
        // A new key starts the list from its top.
        <AllGuides key={jump.count} from={jump.letter} onShowAll={() => handleJump()} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { alignSelf: 'center', width: '100%', maxWidth: SIZE.readable, paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
})
