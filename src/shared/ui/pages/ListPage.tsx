import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react'
import { FlatList, StyleSheet, View, type ScrollViewProps } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { SPACE } from '@/shared/appearance'
import { Stack } from '../basics/Stack'
import { SectionHeading } from '../surfaces/Section'
import { usePageStyle } from './usePageStyle'

export interface ListGroup<T> {
  title: string
  aside?: string | number
  items: readonly T[]
}

export interface ListPageProps<T> {
  /** Empty groups are left out. */
  groups: readonly ListGroup<T>[]
  renderItem(item: T): ReactElement
  header?: ReactNode
  empty?: ReactElement
  footer?: ReactElement
  /** Rows and headings in the first frame. Fewer will do under a tall header. */
  firstRows?: number
  /** For a list with a field in it: its last rows then scroll clear of the keyboard. */
  hasFields?: boolean
  /** The list returns to its top when this changes. */
  contentKey?: unknown
  onEndReached?(): void
}

const aboveKeyboard = (props: ScrollViewProps) => <KeyboardAwareScrollView {...props} bottomOffset={SPACE.xxl} />

/** A page of grouped cards that draws only the rows near the screen. */
export function ListPage<T extends { id: string }>({
  groups,
  renderItem,
  header,
  empty,
  footer,
  firstRows = 7,
  hasFields,
  contentKey,
  onEndReached,
}: ListPageProps<T>) {
  const pageStyle = usePageStyle()
  const rows = useMemo(
    () =>
      groups.flatMap<{ group: ListGroup<T>; item?: T }>(group =>
        group.items.length > 0 ? [{ group }, ...group.items.map(item => ({ group, item }))] : [],
      ),
    [groups],
  )
  const list = useRef<FlatList<(typeof rows)[number]>>(null)
  const shownKey = useRef(contentKey)
  useEffect(() => {
    if (shownKey.current !== contentKey) {
      shownKey.current = contentKey
      list.current?.scrollToOffset({ offset: 0, animated: false })
    }
  }, [contentKey])

  return (
    <FlatList
      ref={list}
      data={rows}
      keyExtractor={({ group, item }) => `${group.title}/${item?.id ?? ''}`}
      renderItem={({ item: { group, item } }) => (
        <View style={styles.row}>
          {item ? renderItem(item) : <SectionHeading title={group.title} aside={group.aside} />}
        </View>
      )}
      ListHeaderComponent={header ? <Stack style={styles.row}>{header}</Stack> : undefined}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      contentContainerStyle={pageStyle}
      initialNumToRender={firstRows}
      maxToRenderPerBatch={6}
      windowSize={3}
      onEndReached={onEndReached}
      keyboardShouldPersistTaps='handled'
      renderScrollComponent={hasFields ? aboveKeyboard : undefined}
    />
  )
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACE.sm },
})
