import * as z from 'zod'
import { eraseAll } from '@/features/erase-all'
import { useForm } from '@/shared/forms'
import { fold } from '@/shared/lib'
import { useServices } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { Banner, Button, FormPage, Text, TextField, useToast } from '@/shared/ui'

export function EraseAllScreen({ navigation }: ScreenProps<'EraseAll'>) {
  const services = useServices()
  const toast = useToast()
  const form = useForm({
    initial: { word: '' },
    guarded: false,
    rules: () =>
      z.object({ word: z.string().refine(word => fold(word) === 'delete', 'Type the word DELETE to go ahead.') }),
    save: async () => ({ eventsGone: await eraseAll(services) }),
  })

  const handleErase = async () => {
    const outcome = await form.store()
    if (outcome) {
      toast.show('Your data was deleted')
      // Settings tells of any events that remain, and offers Retry.
      form.leave(outcome.eventsGone ? navigation.popToTop : undefined)
    }
  }

  return (
    <FormPage failedChecks={form.failedChecks}>
      <Banner
        tone='danger'
        icon='alert-triangle'
        title='This cannot be undone'
        message='It deletes your questions, medications, photos, symptoms, measurements, doctors, visits and care plan, and the calendar events that Fernway made.'
      />
      <Text>The guides stay. Backups and printouts that you saved elsewhere are not touched.</Text>
      <TextField
        label='Type DELETE to confirm'
        autoCapitalize='characters'
        autoCorrect={false}
        {...form.field('word')}
      />
      <Button tone='danger' label='Delete all my data' busy={form.saving} onPress={handleErase} />
    </FormPage>
  )
}
