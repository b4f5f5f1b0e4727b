import { useEffect, useState } from 'react'
import { t } from '@/shared/i18n'
import { SearchField } from '@/shared/ui'

const PAUSE_MS = 200

/** A keystroke redraws only this field. The list follows once the typing pauses. */
export function QuestionSearch({ onSearch }: { onSearch(query: string): void }) {
  const [text, setText] = useState('')

  useEffect(() => {
    const timer = setTimeout(() => onSearch(text), PAUSE_MS)
    return () => clearTimeout(timer)
  }, [text, onSearch])

  return <SearchField label={t('questions.search')} value={text} onChange={setText} />
}
