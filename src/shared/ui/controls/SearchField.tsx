import { TextInput, View } from 'react-native'
import { CORNER, SIZE, SPACE, themedStyles, TYPE, TYPEFACE, usePalette } from '@/shared/appearance'
import { useTextRoom } from '@/shared/device'
import { t } from '@/shared/i18n'
import { Icon } from '../basics/Icon'
import { IconButton } from './IconButton'

const QUERY_LIMIT = 100

interface SearchFieldProps {
  label: string
  value: string
  onChange(text: string): void
}

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  const styles = useStyles()
  const palette = usePalette()
  const { cramped } = useTextRoom()
  return (
    <View style={styles.box}>
      <Icon name='search' size={18} color='label' />
      <TextInput
        aria-label={label}
        placeholder={cramped ? t('common.search') : label}
        placeholderTextColor={palette.label}
        value={value}
        onChangeText={onChange}
        maxLength={QUERY_LIMIT}
        autoCapitalize='none'
        autoCorrect={false}
        enterKeyHint='search'
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon='x' label={t('common.clearSearch')} color='quiet' onPress={() => onChange('')} />
      )}
    </View>
  )
}

const useStyles = themedStyles(palette => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: CORNER.card,
    backgroundColor: palette.field,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touch,
    paddingHorizontal: SPACE.sm,
    fontFamily: TYPEFACE,
    fontSize: TYPE.body.fontSize,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}))
