import { memo, useLayoutEffect, useRef, useState } from 'react'
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native'
import { testName, usualUnits, type LabTest } from '@/entities/result'
import { unitFor, withPickedUnit, type ReportValues } from '@/features/log-results'
import { SPACE } from '@/shared/appearance'
import { useTextRoom } from '@/shared/device'
import type { Form } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { visibleNumber } from '@/shared/lib'
import { useRouter } from '@/shared/routes'
import { FieldButton, FieldFrame, NumberReadings, Stack, TextField, useDialogs } from '@/shared/ui'

const UNIT_WIDTH = 122
const LETTER_WIDTH = 8
const MARGINS = 64

interface FieldActions {
  hold(testId: string, input: TextInput | null): void
  type(testId: string, text: string): void
  /** Without a unit, the field follows the test's own again. */
  pickUnit(testId: string, unit: string | undefined): void
  moveOn(testId: string): void
}

interface ResultFieldProps {
  test: LabTest
  text: string
  unit: string | undefined
  error: string | undefined
  autoFocus: boolean
  isLast: boolean
  actions: FieldActions
}

const ResultField = memo(function ResultField(props: ResultFieldProps) {
  const { test, text, unit, error, autoFocus, isLast, actions } = props
  const router = useRouter()
  const { choose } = useDialogs()
  const { width, fontScale, cramped } = useTextRoom()
  const name = testName(test)
  // A long name needs the whole width for its label.
  const beside = !cramped && name.length * LETTER_WIDTH * fontScale <= width - UNIT_WIDTH - MARGINS
  const handleType = (typed: string) => actions.type(test.id, typed)

  const handleUnit = async () => {
    const units = [...new Set([...usualUnits(test), test.unit, unit])].flatMap(value =>
      value ? { value, label: value } : [],
    )
    const another = { value: '', label: t('results.anotherUnit') }
    const chosen = await choose(t('results.unitOf', { name }), [...units, another], { value: unit })
    if (chosen) {
      actions.pickUnit(test.id, chosen.value || undefined)
    }
    return chosen === another && router.navigate('TestEdit', { id: test.id })
  }

  return (
    <Stack gap='sm' testID='result-field'>
      <FieldFrame error={error}>
        <View style={beside ? styles.row : styles.stacked}>
          <View style={beside && styles.value}>
            <TextField
              ref={input => actions.hold(test.id, input)}
              label={name}
              value={visibleNumber(text)}
              onChange={handleType}
              faulty={Boolean(error)}
              autoFocus={autoFocus}
              autoCapitalize='none'
              autoCorrect={false}
              keyboardType='numbers-and-punctuation'
              enterKeyHint={isLast ? 'done' : 'next'}
              submitBehavior='submit'
              onSubmitEditing={() => actions.moveOn(test.id)}
            />
          </View>
          <View style={beside && styles.unit}>
            <FieldButton label={t('measurements.unit')} shown={unit} icon='chevron-down' onPress={handleUnit} />
          </View>
        </View>
      </FieldFrame>
      <NumberReadings value={text} onChange={handleType} error={error} />
    </Stack>
  )
})

interface ResultFieldsProps {
  form: Form<ReportValues>
  tests: readonly LabTest[]
  startsTyping: boolean
}

/** A field for each test. The keyboard's Next key moves down them, so a report needs no tap between its values. */
export function ResultFields({ form, tests, startsTyping }: ResultFieldsProps) {
  const [firstId] = useState(startsTyping ? tests[0]?.id : undefined)
  const latest = useRef({ form, tests })
  useLayoutEffect(() => {
    latest.current = { form, tests }
  })

  // The same for every render, so that a keystroke draws one field.
  const [actions] = useState((): FieldActions => {
    const inputs = new Map<string | undefined, TextInput | null>()
    return {
      hold(testId, input) {
        inputs.set(testId, input)
      },
      type: (testId, text) => latest.current.form.set(({ texts }) => ({ texts: { ...texts, [testId]: text } })),
      pickUnit: (testId, unit) => latest.current.form.set(values => withPickedUnit(values, testId, unit)),
      moveOn(testId) {
        const ids = latest.current.tests.map(({ id }) => id)
        const next = inputs.get(ids[ids.indexOf(testId) + 1])
        return next ? next.focus() : Keyboard.dismiss()
      },
    }
  })

  return (
    <Stack gap='sm'>
      {tests.map(test => (
        <ResultField
          key={test.id}
          test={test}
          text={form.values.texts[test.id] ?? ''}
          unit={unitFor(form.values, test)}
          error={form.errors[`texts.${test.id}`]}
          autoFocus={test.id === firstId}
          isLast={test === tests.at(-1)}
          actions={actions}
        />
      ))}
    </Stack>
  )
}

const styles = StyleSheet.create({
  stacked: { gap: SPACE.xs, marginVertical: SPACE.sm },
  row: { flexDirection: 'row', gap: SPACE.sm },
  value: { flex: 1 },
  unit: { width: UNIT_WIDTH },
})
