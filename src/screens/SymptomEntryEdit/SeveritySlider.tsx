import Slider from '@react-native-community/slider'
import { StyleSheet } from 'react-native'
import { describeSeverity, MAX_SEVERITY } from '@/entities/symptom'
import { SIZE, usePalette } from '@/shared/appearance'
import { t } from '@/shared/i18n'
import { Card, IconButton, Note, Row, Text } from '@/shared/ui'

const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  Home: -MAX_SEVERITY,
  End: MAX_SEVERITY,
}

export function SeveritySlider({ value, onChange }: { value: number; onChange(value: number): void }) {
  const { brand, outline } = usePalette()
  const step = (by: number) => onChange(Math.min(Math.max(value + by, 0), MAX_SEVERITY))
  const keyboard = {
    onKeyDown: ({ nativeEvent }: { nativeEvent: { key: string } }) => step(KEY_STEPS[nativeEvent.key] ?? 0),
  }

  return (
    <Card>
      <Note variant='label'>{t('symptoms.severity')}</Note>
      <Text variant='display' color='brand' centered aria-live='polite'>
        {describeSeverity({ severity: value })}
      </Text>
      <Row>
        <IconButton
          icon='minus'
          look='outlined'
          label={t('symptoms.lower')}
          repeatable
          disabled={value === 0}
          onPress={() => step(-1)}
        />
        <Slider
          {...keyboard}
          tabIndex={0}
          aria-label={t('symptoms.severity')}
          aria-valuemin={0}
          aria-valuemax={MAX_SEVERITY}
          aria-valuenow={value}
          accessibilityLabel={t('symptoms.severity')}
          minimumValue={0}
          maximumValue={MAX_SEVERITY}
          step={1}
          tapToSeek
          value={value}
          onValueChange={onChange}
          thumbSize={28}
          thumbTintColor={brand}
          minimumTrackTintColor={brand}
          maximumTrackTintColor={outline}
          style={styles.slider}
        />
        <IconButton
          icon='plus'
          look='outlined'
          label={t('symptoms.raise')}
          repeatable
          disabled={value === MAX_SEVERITY}
          onPress={() => step(1)}
        />
      </Row>
      <Note centered>{t('symptoms.scale')}</Note>
    </Card>
  )
}

const styles = StyleSheet.create({ slider: { flex: 1, height: SIZE.touch } })
