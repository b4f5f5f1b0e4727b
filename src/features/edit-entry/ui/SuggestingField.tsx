import type { ComponentProps } from 'react'
import { t } from '@/shared/i18n'
import { fold } from '@/shared/lib'
import { Chip, Row, TextField, useDialogs } from '@/shared/ui'

const CHIPS = 5

/** A text field with the first few suggestions as chips, until one of them is what it holds. */
export function SuggestingField({
  suggestions,
  ...field
}: ComponentProps<typeof TextField> & { suggestions: string[] }) {
  const { choose } = useDialogs()
  const typed = fold(field.value)
  const offered = typed && suggestions.some(each => fold(each) === typed) ? [] : suggestions

  const handleMore = async () => {
    const chosen = await choose(
      field.label,
      offered.map(each => ({ value: each, label: each })),
    )
    return chosen && field.onChange(chosen.value)
  }

  return (
    <>
      <TextField {...field} />
      {offered.length > 0 && (
        <Row wrap>
          {offered.slice(0, CHIPS).map(each => (
            <Chip key={each} label={each} onPress={() => field.onChange(each)} />
          ))}
          {offered.length > CHIPS && <Chip icon='chevron-down' label={t('symptoms.more')} onPress={handleMore} />}
        </Row>
      )}
    </>
  )
}
