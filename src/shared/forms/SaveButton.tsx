import { t } from '@/shared/i18n'
import { Button, useToast } from '@/shared/ui'
import type { FormControls } from './useForm'

interface SaveButtonProps<Saved> {
  form: FormControls<Saved>
  label?: string
  /** The notice once it is saved. */
  done: string
  /** Runs after a save that changed something, before the screen closes. */
  onChanged?(saved: Saved): unknown
  /** In place of going back. */
  onLeave?(saved: Saved): void
}

export function SaveButton<Saved>({
  form,
  label = t('common.save'),
  done,
  onChanged,
  onLeave,
}: SaveButtonProps<Saved>) {
  const toast = useToast()

  const handlePress = async () => {
    const saved = await form.store()
    if (saved) {
      toast.show(done)
      await (form.dirty && onChanged?.(saved))
      form.leave(onLeave && (() => onLeave(saved)))
    }
  }

  return <Button label={label} busy={form.saving} onPress={handlePress} />
}
