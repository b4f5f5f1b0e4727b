import { useState } from 'react'
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native'
import { SPACE, themedStyles, TYPE, TYPEFACE } from '@/shared/appearance'
import { Text } from '../basics/Text'
import { FIELD_PADDING, FieldFrame, useFieldBox, type FieldProps } from './FieldFrame'
import { FloatingLabel, LABEL_TOP } from './FloatingLabel'

type InputOptions = Pick<
  TextInputProps,
  'multiline' | 'inputMode' | 'autoCapitalize' | 'autoCorrect' | 'secureTextEntry'
>

export function TextField({ label, value, onChange, hint, error, ...input }: FieldProps<string> & InputOptions) {
  const styles = useStyles()
  const { box, focused: focusedBox, faulty } = useFieldBox()
  const [focused, setFocused] = useState(false)
  const [labelHeight, setLabelHeight] = useState<number>(TYPE.label.lineHeight)
  const underLabel = { paddingTop: LABEL_TOP + labelHeight }

  return (
    <FieldFrame hint={hint} error={error}>
      <View style={[box, focused && focusedBox, error ? faulty : undefined]}>
        <FloatingLabel
          text={label}
          raised={focused || value !== ''}
          faulty={Boolean(error)}
          onLayout={event => setLabelHeight(event.nativeEvent.layout.height || labelHeight)}
        />
        {/* An unseen copy of the text gives a notes field its height, so that it grows as the user types. */}
        {input.multiline && <Text aria-hidden style={[styles.padded, styles.copy, underLabel]}>{`${value}\n `}</Text>}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          autoComplete='off'
          scrollEnabled={!input.multiline}
          {...input}
          value={value}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.padded, styles.input, underLabel, input.multiline && [StyleSheet.absoluteFill, styles.lines]]}
        />
      </View>
    </FieldFrame>
  )
}

const useStyles = themedStyles(palette => ({
  padded: { minHeight: 54, paddingHorizontal: FIELD_PADDING, paddingBottom: SPACE.sm },
  input: {
    fontFamily: TYPEFACE,
    fontSize: TYPE.body.fontSize,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  lines: { lineHeight: TYPE.body.lineHeight, verticalAlign: 'top' },
  copy: { opacity: 0 },
}))
