import { t } from '@/shared/i18n'
import { Button, useToast } from '@/shared/ui'
import type { FormControls } from './useForm'

interface SaveButtonProps<Saved> {
  form: FormControls<Saved>
  label?: string
  /** The notice once it is saved. */
  done: string
  /** In place of going back. */
  onLeave?(saved: Saved): void
}

export function SaveButton<Saved>({ form, label = t('common.save'), done, onLeave }: SaveButtonProps<Saved>) {
  const toast = useToast()

  const handlePress = async () => {
    const saved = await form.store()
    if (saved) {
      toast.show(done)
      form.leave(onLeave && (() => onLeave(saved)))
    }
  }

  return <Button label={label} busy={form.saving} onPress={handlePress} />
}
