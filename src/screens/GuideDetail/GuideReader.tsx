import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { Guide, SectionKey } from '@/entities/guide'
import { useBookmark } from '@/features/read-guide'
import { ReaderActions } from './ReaderActions'
import { SectionTabs } from './SectionTabs'
import { SectionView } from './SectionView'
import { useReaderHeader } from './useReaderHeader'

interface GuideReaderProps {
  guide: Guide
  /** Where a search led. */
  passage?: { section: SectionKey; id: string }
}

export function GuideReader({ guide, passage }: GuideReaderProps) {
  const { left, right } = useSafeAreaInsets()
  const { section, openSection, pinned, togglePin } = useBookmark(guide.id, passage?.section)
  const { showsTitle } = useReaderHeader({ title: guide.title, pinned, onTogglePin: togglePin })
  const [passageId, setPassageId] = useState(passage?.id)

  const handleSection = (next: SectionKey) => {
    setPassageId(undefined)
    return openSection(next)
  }

  return (
    <View style={[styles.fill, { paddingLeft: left, paddingRight: right }]}>
      <SectionTabs current={section} onChange={handleSection} />
      <View style={styles.fill}>
        <SectionView guide={guide} sectionKey={section} passageId={passageId} withTitle={!showsTitle} />
      </View>
      <ReaderActions guide={guide} />
    </View>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
