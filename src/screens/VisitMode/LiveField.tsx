import { useRef, useState } from 'react'
import { t } from '@/shared/i18n'
import { createQueue, explain } from '@/shared/lib'
import { Button, TextField } from '@/shared/ui'

interface LiveFieldProps {
  label: string
  spoken?: string
  initial: string | undefined
  limit: number
  onSave(text: string): Promise<unknown>
  /** True while some of the text is not saved. */
  onOutcome(failed: boolean): void
}

/** Saves at every keystroke. Those that come while a save is under way are saved together after it. */
export function LiveField({ label, spoken = label, initial = '', limit, onSave, onOutcome }: LiveFieldProps) {
  const [text, setText] = useState(initial)
  const [failure, setFailure] = useState<string>()
  const [inTurn] = useState(createQueue)
  const newest = useRef(text)

  const save = (typed: string) =>
    inTurn(async () => {
      if (typed === newest.current) {
        const problem = await onSave(typed.slice(0, limit)).then(() => undefined, explain)
        setFailure(problem)
        onOutcome(problem !== undefined || typed.length > limit)
      }
    })

  const handleChange = (typed: string) => {
    newest.current = typed
    setText(typed)
    return save(typed)
  }

  const tooLong = text.length > limit ? t('visits.tooLong', { limit, length: text.length }) : undefined

  return (
    <>
      <TextField
        label={label}
        aria-label={spoken}
        multiline
        value={text}
        error={failure ?? tooLong}
        onChange={handleChange}
      />
      {failure ? <Button look='outlined' label={t('visits.saveAgain')} onPress={() => save(text)} /> : null}
    </>
  )
}
