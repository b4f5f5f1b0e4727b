import type { ReactNode } from 'react'
import type { IconName } from '../basics/Icon'
import type { Action } from '../basics/Touchable'
import { AddButton } from '../controls/AddButton'
import { Button } from '../controls/Button'
import { EmptyState } from '../surfaces/EmptyState'
import { ListPage, type ListPageProps } from './ListPage'
import { Page } from './Page'

interface TabListProps<T> extends ListPageProps<T> {
  addLabel: string
  onAdd: Action
  /** Shown in place of the list while the tab has no records. */
  prompt: { when: boolean; icon: IconName; title: string; more?: ReactNode }
}

/** A personal tab: its list under the round add button, or its one-line prompt. */
export function TabList<T extends { id: string }>({ addLabel, onAdd, prompt, ...list }: TabListProps<T>) {
  if (prompt.when) {
    return (
      <Page>
        <EmptyState icon={prompt.icon} title={prompt.title}>
          <Button icon='plus' label={addLabel} onPress={onAdd} />
          {prompt.more}
        </EmptyState>
      </Page>
    )
  }
  return (
    <>
      <ListPage {...list} />
      <AddButton label={addLabel} onPress={onAdd} />
    </>
  )
}
