import * as z from 'zod'
import { eraseAll } from '@/features/erase-all'
import { useForm } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { fold } from '@/shared/lib'
import { useServices } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { TaskPage, useUnbrokenTask } from '@/shared/tasks'
import { Banner, Button, FormPage, Text, TextField, useToast } from '@/shared/ui'

export function EraseAllScreen({ navigation }: ScreenProps<'EraseAll'>) {
  const services = useServices()
  const toast = useToast()
  const task = useUnbrokenTask()
  const form = useForm({
    initial: { word: '' },
    guarded: false,
    rules: () =>
      z.object({ word: z.string().refine(word => fold(word) === fold(t('erase.word')), t('erase.wordNeeded')) }),
    save: async () => ({ eventsGone: await task.run(onProgress => eraseAll(services, onProgress)) }),
  })

  const handleErase = async () => {
    const outcome = await form.store()
    if (outcome) {
      toast.show(t(outcome.eventsGone ? 'erase.done' : 'erase.doneButEvents'))
      // New tabs hold nothing that was typed into the old ones. Settings tells of any events that remain.
      navigation.reset({ routes: outcome.eventsGone ? [{ name: 'Tabs' }] : [{ name: 'Tabs' }, { name: 'Settings' }] })
    }
  }

  if (task.share !== undefined) {
    return <TaskPage icon='trash-2' title={t('erase.working')} message={t('storage.keepOpen')} share={task.share} />
  }
  return (
    <FormPage failedChecks={form.failedChecks}>
      <Banner tone='danger' icon='alert-triangle' title={t('erase.warningTitle')} message={t('erase.warningMessage')} />
      <Text>{t('erase.whatStays')}</Text>
      <TextField label={t('erase.wordLabel')} autoCapitalize='characters' autoCorrect={false} {...form.field('word')} />
      <Button tone='danger' label={t('erase.title')} busy={form.saving} onPress={handleErase} />
    </FormPage>
  )
}
