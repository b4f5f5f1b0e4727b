import { useEffectEvent, useLayoutEffect } from 'react'
import { useTextRoom } from '@/shared/device'
import { t } from '@/shared/i18n'
import { useRouter } from '@/shared/routes'
import { Button, IconButton } from '@/shared/ui'

function EditButton({ onPress }: { onPress(): void }) {
  const edit = { label: t('common.edit'), onPress }
  return useTextRoom().cramped ? <IconButton icon='edit-2' {...edit} /> : <Button look='plain' {...edit} />
}

/** Puts Edit in the header of a read-only page. */
export function useEditButton(onEdit: () => void) {
  const router = useRouter()
  const handleEdit = useEffectEvent(onEdit)
  useLayoutEffect(() => router.setOptions({ headerRight: () => <EditButton onPress={() => handleEdit()} /> }), [router])
}
