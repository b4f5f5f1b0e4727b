import type { Entry } from '@/shared/entries'
import { DeleteButton, type FormControls } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { useRecords, type LogKind } from '@/shared/records'

interface DeleteEntryButtonProps<T extends Entry> {
  form: FormControls<unknown>
  log: LogKind<T>
  saved: T | undefined
}

export function DeleteEntryButton<T extends Entry>({ form, log, saved }: DeleteEntryButtonProps<T>) {
  const records = useRecords()
  return saved ? (
    <DeleteButton
      form={form}
      question={t('symptoms.deleteEntry')}
      done={t('symptoms.entryDeleted')}
      onDelete={() => records.remove(log, saved)}
    />
  ) : null
}
