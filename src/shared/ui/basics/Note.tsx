import type { ComponentProps } from 'react'
import { Text } from './Text'

/** A small grey line. Draws nothing when it has no text. */
export function Note(props: ComponentProps<typeof Text>) {
  return props.children ? <Text variant='small' color='quiet' {...props} /> : null
}
