import type { ReactNode } from 'react'
import { Row, Stack } from '../basics/Stack'
import { IconButton } from './IconButton'

interface StepperProps {
  /** The spoken names of the two arrows. */
  previous: string
  next: string
  atStart?: boolean
  atEnd?: boolean
  onStep(by: -1 | 1): void
  children: ReactNode
}

export function Stepper({ previous, next, atStart, atEnd, onStep, children }: StepperProps) {
  return (
    <Row>
      <IconButton icon='chevron-left' label={previous} repeatable disabled={atStart} onPress={() => onStep(-1)} />
      <Stack gap='xs' grow>
        {children}
      </Stack>
      <IconButton icon='chevron-right' label={next} repeatable disabled={atEnd} onPress={() => onStep(1)} />
    </Row>
  )
}
