import { capitalised } from '@/shared/lib'
import { Button, useDialogs, useToast } from '@/shared/ui'
import type { FormControls } from './useForm'

interface DeleteButtonProps {
  form: FormControls<unknown>
  noun: string
  /** What else goes, or stays. */
  message?: string
  onDelete(): Promise<unknown>
}

export function DeleteButton({ form, noun, message = 'This cannot be undone.', onDelete }: DeleteButtonProps) {
  const { confirm } = useDialogs()
  const toast = useToast()

  const handlePress = async () => {
    if (await confirm({ title: `Delete this ${noun}?`, message, yes: 'Delete', danger: true })) {
      await onDelete()
      toast.show(`${capitalised(noun)} deleted`)
      form.leave()
    }
  }

  return <Button label='Delete' icon='trash-2' look='plain' tone='danger' onPress={handlePress} />
}
