import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { settings } from '@/entities/settings'
import { usePalette } from '@/shared/appearance'
import { useRecords } from '@/shared/records'
import { Touchable, useDialogs } from '@/shared/ui'

const TEXT_SIZES = [
  { value: 1, label: 'Standard' },
  { value: 1.2, label: 'Large' },
  { value: 1.45, label: 'Larger' },
  { value: 1.75, label: 'Largest' },
]

/** A small and a large A on Feather's grid, which has no such icon. */
const LETTERS = 'M1 19l4-9 4 9M2.4 16h5.2M11.5 19L17 5l5.5 14M13.3 14.5h7.4'

export function TextSizeButton() {
  const records = useRecords()
  const { choose } = useDialogs()
  const { brand } = usePalette()

  const handlePress = async () => {
    const size = await choose('Text size', TEXT_SIZES, { value: records.single(settings).readerScale ?? 1 })
    if (size) {
      await records.change(change => change.patchSingle(settings, { readerScale: size.value }))
    }
  }

  return (
    <Touchable aria-label='Text size' onPress={handlePress} style={styles.button}>
      <View aria-hidden>
        <Svg width={24} height={24} viewBox='0 0 24 24'>
          <Path d={LETTERS} fill='none' stroke={brand} strokeWidth={2} strokeLinecap='round' strokeLinejoin='round' />
        </Svg>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } })
