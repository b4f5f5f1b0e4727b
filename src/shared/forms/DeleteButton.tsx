import { t } from '@/shared/i18n'
import { Button, useDialogs, useToast } from '@/shared/ui'
import type { FormControls } from './useForm'

interface DeleteButtonProps {
  form: Pick<FormControls<unknown>, 'leave'>
  question: string
  /** What else goes, or stays. */
  message?: string
  /** The notice once it is deleted. */
  done: string
  onDelete(): Promise<unknown>
}

export function DeleteButton({
  form,
  question,
  message = t('common.cannotBeUndone'),
  done,
  onDelete,
}: DeleteButtonProps) {
  const { confirm } = useDialogs()
  const toast = useToast()

  const handlePress = async () => {
    if (await confirm({ title: question, message, yes: t('common.delete'), danger: true })) {
      await onDelete()
      toast.show(done)
      form.leave()
    }
  }

  return <Button label={t('common.delete')} icon='trash-2' look='plain' tone='danger' onPress={handlePress} />
}
