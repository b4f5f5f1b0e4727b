import { labTests, testName, testNames, usualUnits } from '@/entities/result'
import { SuggestingField } from '@/features/edit-entry'
import { deleteTest, rangeUnitOf, saveTest, testRules, testValues } from '@/features/log-results'
import { DeleteButton, SaveButton, useEdited, useForm } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { useAll, useServices } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { FormPage, NumberField, SwitchRow } from '@/shared/ui'

export function TestEditScreen({ route }: ScreenProps<'TestEdit'>) {
  const services = useServices()
  const all = useAll(labTests)
  const [id, test] = useEdited(labTests, route.params.id, [t('results.newTest'), t('results.editTest')])

  const form = useForm({
    initial: testValues(test),
    rules: ({ values }) => testRules(all, id, values),
    save: clean => saveTest(services, id, clean),
  })
  const { name } = form.values
  const unit = rangeUnitOf(form.values, test)

  return (
    <FormPage failedChecks={form.failedChecks}>
      <SuggestingField label={t('common.name')} suggestions={testNames.unused(all, name)} {...form.field('name')} />
      <SuggestingField
        label={t('measurements.unit')}
        hint={t(route.params.id ? 'results.unitOfNext' : 'results.unitHint')}
        autoCapitalize='none'
        autoCorrect={false}
        suggestions={usualUnits({ name })}
        {...form.field('unit')}
      />
      <NumberField
        label={t('results.range')}
        hint={unit ? t('results.rangeHintIn', { unit }) : t('results.rangeHint')}
        inputMode={undefined}
        keyboardType='numbers-and-punctuation'
        {...form.field('range')}
      />
      {route.params.id && (
        <SwitchRow label={t('results.followed')} hint={t('results.followedHint')} {...form.field('followed')} />
      )}
      <SaveButton form={form} done={t('results.testSaved')} />
      {test && (
        <DeleteButton
          form={form}
          question={t('symptoms.deleteNamed', { name: testName(test) })}
          message={t('results.deleteTestMessage')}
          done={t('results.testDeleted')}
          onDelete={() => deleteTest(services.records, test)}
        />
      )}
    </FormPage>
  )
}
