import type { ReactNode } from 'react'
import { Row, Stack } from '../basics/Stack'
import { IconButton } from './IconButton'

interface StepperProps {
  /** What is stepped through, as in "Previous month". */
  noun: string
  atStart?: boolean
  atEnd?: boolean
  onStep(by: -1 | 1): void
  children: ReactNode
}

export function Stepper({ noun, atStart, atEnd, onStep, children }: StepperProps) {
  return (
    <Row>
      <IconButton icon='chevron-left' label={`Previous ${noun}`} disabled={atStart} onPress={() => onStep(-1)} />
      <Stack gap='xs' grow>
        {children}
      </Stack>
      <IconButton icon='chevron-right' label={`Next ${noun}`} disabled={atEnd} onPress={() => onStep(1)} />
    </Row>
  )
}
