import type { ComponentProps, ReactElement } from 'react'
import type { ListPage } from '@/shared/ui'

/** What the one list shows, while browsing or while searching. */
export type ListContent = Omit<ComponentProps<typeof ListPage<{ id: string; row: ReactElement }>>, 'renderItem'>
