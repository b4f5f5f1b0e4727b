import { useRef } from 'react'
import { ScrollView, View } from 'react-native'
import { SECTION_KEYS, sectionName, type SectionKey } from '@/entities/guide'
import { SIZE, SPACE, themedStyles } from '@/shared/appearance'
import { useTextRoom } from '@/shared/device'
import { t } from '@/shared/i18n'
import { Text, Touchable } from '@/shared/ui'

/** The least width, at the standard text size, that holds all five names on two lines. */
const ROOM_FOR_ALL = 320

interface SectionTabsProps {
  current: SectionKey
  onChange(section: SectionKey): unknown
}

/** All five are in sight. With enlarged text they scroll, and the open one is centred so that its neighbours show. */
export function SectionTabs({ current, onChange }: SectionTabsProps) {
  const styles = useStyles()
  const { width, fontScale } = useTextRoom()
  const strip = useRef<ScrollView>(null)
  const middles = useRef(new Map<SectionKey, number>())
  const room = width / fontScale
  const twoLines = room >= ROOM_FOR_ALL && room < SIZE.readable
  const centre = (key: SectionKey) =>
    strip.current?.scrollTo({ x: Math.max(0, (middles.current.get(key) ?? 0) - width / 2), animated: false })

  return (
    <View style={styles.bar}>
      <ScrollView ref={strip} horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.strip}>
        <View role='tablist' aria-label={t('guides.sections')} style={styles.strip}>
          {SECTION_KEYS.map(key => (
            <Touchable
              key={key}
              role='tab'
              aria-label={sectionName(key)}
              aria-selected={key === current}
              onLayout={({ nativeEvent: { layout } }) => {
                middles.current.set(key, layout.x + layout.width / 2)
                centre(current)
              }}
              onPress={() => {
                centre(key)
                return onChange(key)
              }}
              style={[styles.tab, !twoLines && styles.spaced, key === current && styles.open]}
            >
              <Text variant='label' color={key === current ? 'brand' : 'quiet'} centered style={styles.name}>
                {twoLines ? sectionName(key).replace(/ (?=\S+$)/, '\n') : sectionName(key)}
              </Text>
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  )
}

const useStyles = themedStyles(palette => ({
  bar: { borderBottomWidth: 1, borderColor: palette.rule },
  strip: { flexDirection: 'row', flexGrow: 1 },
  tab: {
    flexGrow: 1,
    paddingVertical: SPACE.xs,

    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  name: { paddingHorizontal: 2 },
  spaced: { paddingHorizontal: SPACE.sm + SPACE.xs },
  open: { borderColor: palette.brand, backgroundColor: palette.brandTint },
}))
