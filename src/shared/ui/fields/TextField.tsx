import { useState, type Ref } from 'react'
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native'
import { SPACE, themedStyles, TYPE, TYPEFACE } from '@/shared/appearance'
import { Text } from '../basics/Text'
import { FIELD_PADDING, FieldFrame, useFieldBox, type FieldProps } from './FieldFrame'
import { FloatingLabel, LABEL_TOP } from './FloatingLabel'

/** Far above every field's own limit, so that a huge paste gets that field's message at once. */
const PASTE_LIMIT = 20_000

type InputOptions = Pick<
  TextInputProps,
  | 'aria-label'
  | 'multiline'
  | 'inputMode'
  | 'keyboardType'
  | 'autoFocus'
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'secureTextEntry'
  | 'enterKeyHint'
  | 'submitBehavior'
  | 'onSubmitEditing'
>

interface TextFieldProps extends FieldProps<string>, InputOptions {
  /** For a field whose error is shown under a whole row. */
  faulty?: boolean
  ref?: Ref<TextInput>
}

export function TextField({ label, value, onChange, hint, error, faulty = Boolean(error), ...input }: TextFieldProps) {
  const styles = useStyles()
  const { box, focused: focusedBox, faulty: faultyBox } = useFieldBox()
  const [focused, setFocused] = useState(false)
  const [labelHeight, setLabelHeight] = useState<number>(TYPE.label.lineHeight)
  const underLabel = { paddingTop: LABEL_TOP + labelHeight }

  return (
    <FieldFrame hint={hint} error={error}>
      <View style={[box, focused && focusedBox, faulty && faultyBox]}>
        <FloatingLabel
          text={label}
          raised={focused || value !== ''}
          faulty={faulty}
          onLayout={event => setLabelHeight(event.nativeEvent.layout.height || labelHeight)}
        />
        {/* An unseen copy of the text gives a notes field its height, so that it grows as the user types. */}
        {input.multiline && <Text aria-hidden style={[styles.padded, styles.copy, underLabel]}>{`${value}\n `}</Text>}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          autoComplete='off'
          maxLength={PASTE_LIMIT}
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
