import { countEntries, counterName, counters } from '@/entities/count'
import { DeleteEntryButton, EntryFields } from '@/features/edit-entry'
import { countRules, saveCount } from '@/features/log-count'
import { entryValues } from '@/shared/entries'
import { SaveButton, useEdited, useForm } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { useRecord, useRecords } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { FormPage, TextField } from '@/shared/ui'

/** For several at once, for one that was not tapped at the time, and for corrections. */
export function CountEditScreen({ route }: ScreenProps<'CountEdit'>) {
  const { counterId } = route.params
  const records = useRecords()
  const counter = useRecord(counters, counterId)
  const title = counter ? counterName(counter) : ''
  const [id, saved] = useEdited(countEntries, route.params.id, [title, title])

  const form = useForm({
    initial: { times: String(saved?.times ?? 1), ...entryValues(saved) },
    rules: context => countRules(context, saved),
    save: clean => saveCount(records, { id, counterId, ...clean }),
  })

  return (
    <FormPage failedChecks={form.failedChecks}>
      <TextField
        label={t('counts.howMany')}
        hint={t('counts.howManyHint')}
        inputMode='numeric'
        {...form.field('times')}
      />
      <EntryFields form={form} saved={saved} />
      <SaveButton form={form} done={t('counts.saved')} />
      <DeleteEntryButton form={form} log={countEntries} saved={saved} />
    </FormPage>
  )
}
