import { StyleSheet, View } from 'react-native'
import { SPACE } from '@/shared/appearance'
import { t } from '@/shared/i18n'
import { joinParts } from '@/shared/lib'
import { Icon, type IconName } from '../basics/Icon'
import { Text } from '../basics/Text'
import { Touchable, type Action } from '../basics/Touchable'
import { IconButton } from '../controls/IconButton'
import { FIELD_PADDING, FieldFrame, useFieldBox } from './FieldFrame'

interface FieldButtonProps {
  label: string
  shown: string | undefined
  icon: IconName
  hint?: string
  error?: string
  onPress: Action
  onClear?: Action
}

/** A field's box that opens a picker. */
export function FieldButton({ label, shown, icon, hint, error, onPress, onClear }: FieldButtonProps) {
  const { box, faulty } = useFieldBox()
  const clearable = Boolean(shown) && onClear !== undefined
  return (
    <FieldFrame hint={hint} error={error}>
      <View style={[box, styles.row, error ? faulty : undefined]}>
        <Touchable
          aria-label={joinParts([label, shown], ', ')}
          accessibilityHint={error ?? hint}
          onPress={onPress}
          style={[styles.row, styles.main, clearable && styles.beforeClear]}
        >
          <View style={styles.words}>
            <Text variant={shown ? 'label' : 'strong'} color={error ? 'danger' : 'label'}>
              {label}
            </Text>
            {shown ? <Text>{shown}</Text> : null}
          </View>
          {!clearable && <Icon name={icon} />}
        </Touchable>
        {clearable && (
          <IconButton
            icon='x'
            label={t('common.clearField', { field: label.toLowerCase() })}
            color='quiet'
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1, alignSelf: 'stretch', gap: SPACE.xs, paddingHorizontal: FIELD_PADDING, paddingVertical: SPACE.xs },
  beforeClear: { paddingRight: 0 },
  words: { flex: 1 },
})
