import { describeSeverity, type SymptomEntry } from '@/entities/symptom'
import { stampOf } from '@/shared/entries'
import { t } from '@/shared/i18n'
import { formatStampTime, joinParts } from '@/shared/lib'
import { useRouter } from '@/shared/routes'
import { Icon, Note, Row, Touchable, useDialogs } from '@/shared/ui'

const SPELLED_OUT = 2

const timeOfEntry = (entry: SymptomEntry) => formatStampTime(stampOf(entry))

/** What was logged earlier today, here or in the full form. A tap opens it. */
export function LoggedToday({ name, entries }: { name: string; entries: readonly SymptomEntry[] }) {
  const router = useRouter()
  const { choose } = useDialogs()
  if (entries.length === 0) {
    return null
  }

  const each = entries.map(entry => t('symptoms.severityAt', { severity: entry.severity, time: timeOfEntry(entry) }))
  const words =
    entries.length > SPELLED_OUT
      ? t('symptoms.manyToday', { number: entries.length, last: each.at(-1) ?? '' })
      : t('symptoms.today', { entries: joinParts(each, ', ') })

  const handlePress = async () => {
    const options = entries.map(entry => ({
      value: entry.id,
      label: describeSeverity(entry),
      detail: timeOfEntry(entry),
    }))
    const chosen = options.length > 1 ? await choose(name, options) : options[0]
    return chosen && router.navigate('SymptomEntryEdit', { id: chosen.value })
  }

  return (
    <Touchable
      testID='logged-today'
      accessibilityHint={t('chart.opensEntry')}
      onPress={handlePress}
      style={{ flexShrink: 1 }}
    >
      <Row>
        <Note variant='label'>{words}</Note>
        <Icon name='edit-2' size={16} color='quiet' />
      </Row>
    </Touchable>
  )
}
