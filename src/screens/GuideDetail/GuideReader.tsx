import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { GuideSummary } from '@/entities/guide'
import { ReaderActions } from './ReaderActions'
import { SectionTabs } from './SectionTabs'
import { SectionView } from './SectionView'
import { useBookmark } from './useBookmark'
import { useReaderHeader } from './useReaderHeader'

export function GuideReader({ guide }: { guide: GuideSummary }) {
  const { left, right } = useSafeAreaInsets()
  const { section, openSection, pinned, togglePin } = useBookmark(guide.id)
  const { showsTitle } = useReaderHeader({ title: guide.title, pinned, onTogglePin: togglePin })
  return (
    <View style={[styles.fill, { paddingLeft: left, paddingRight: right }]}>
      <SectionTabs current={section} onChange={openSection} />
      <View style={styles.fill}>
        <SectionView guide={guide} sectionKey={section} withTitle={!showsTitle} />
      </View>
      <ReaderActions guide={guide} />
    </View>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
