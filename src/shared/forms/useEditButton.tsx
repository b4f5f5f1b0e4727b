import { useEffectEvent, useLayoutEffect } from 'react'
import { t, useLanguage } from '@/shared/i18n'
import { useRouter } from '@/shared/routes'
import { Button } from '@/shared/ui'

/** Puts Edit in the header of a read-only page. */
export function useEditButton(onEdit: () => void) {
  const router = useRouter()
  const language = useLanguage()
  const handleEdit = useEffectEvent(onEdit)
  useLayoutEffect(
    () =>
      router.setOptions({
        headerRight: () => <Button look='plain' label={t('common.edit')} onPress={() => handleEdit()} />,
      }),
    [router, language],
  )
}
