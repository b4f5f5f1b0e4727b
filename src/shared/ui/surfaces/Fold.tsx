import { useState, type ReactNode } from 'react'
import { Icon, type IconName } from '../basics/Icon'
import { ListRow } from '../controls/ListRow'

interface FoldProps {
  label: string
  /** Shown while it is folded away. */
  detail?: string
  icon: IconName
  /** Opens it, as when a field inside has an error. */
  wanted?: boolean
  startsOpen?: boolean
  children: ReactNode
}

/** Optional parts of a page, out of the way until asked for. */
export function Fold({ wanted = false, startsOpen = false, children, ...row }: FoldProps) {
  const [open, setOpen] = useState(wanted || startsOpen)
  if (wanted && !open) {
    setOpen(true)
  }
  return (
    <>
      <ListRow
        {...row}
        detail={open ? undefined : row.detail}
        aria-expanded={open}
        trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setOpen(!open)}
      />
      {open && children}
    </>
  )
}
