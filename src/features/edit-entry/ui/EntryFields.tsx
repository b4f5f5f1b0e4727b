import { stampOf, type Entry, type EntryValues } from '@/shared/entries'
import type { Form } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { StampField, TextField } from '@/shared/ui'

/** The date, time and notes of a symptom entry, a measurement or a count. */
export function EntryFields({ form, saved }: { form: Pick<Form<EntryValues>, 'field'>; saved: Entry | undefined }) {
  const when = form.field('when')
  return (
    <>
      <StampField {...when} value={when.value ?? (saved && stampOf(saved))} />
      <TextField label={t('common.notes')} multiline {...form.field('notes')} />
    </>
  )
}
