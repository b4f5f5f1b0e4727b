import { counterName, counterNames, counters } from '@/entities/count'
import { SuggestingField } from '@/features/edit-entry'
import { counterRules, deleteCounter, saveCounter } from '@/features/log-count'
import { DeleteButton, SaveButton, useEdited, useForm } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { useAll, useServices } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { FormPage, Note, SwitchRow } from '@/shared/ui'

export function CounterEditScreen({ route }: ScreenProps<'CounterEdit'>) {
  const services = useServices()
  const [id, counter] = useEdited(counters, route.params.id, [t('counts.new'), t('counts.edit')])
  const others = useAll(counters).filter(other => other.id !== id)

  const form = useForm({
    initial: { name: counter ? counterName(counter) : '', followed: counter?.followed ?? true },
    rules: () => counterRules(others),
    save: clean => saveCounter(services, id, clean),
  })

  return (
    <FormPage failedChecks={form.failedChecks}>
      <Note variant='body'>{!route.params.id && t('counts.newHint')}</Note>
      <SuggestingField
        label={t('counts.what')}
        suggestions={counterNames.unused(others, form.values.name)}
        {...form.field('name')}
      />
      {route.params.id && (
        <SwitchRow label={t('counts.followed')} hint={t('counts.followedHint')} {...form.field('followed')} />
      )}
      <SaveButton form={form} done={t('counts.saved')} />
      {counter && (
        <DeleteButton
          form={form}
          question={t('symptoms.deleteNamed', { name: counterName(counter) })}
          message={t('counts.deleteMessage')}
          done={t('counts.deleted')}
          onDelete={() => deleteCounter(services.records, counter)}
        />
      )}
    </FormPage>
  )
}
