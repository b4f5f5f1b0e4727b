import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { SPACE } from '@/shared/appearance'
import { Note } from '../basics/Note'
import { Row, Stack } from '../basics/Stack'
import { Text } from '../basics/Text'

interface SectionHeadingProps {
  title: string
  /** A count or a date, at the right. */
  aside?: string | number
}

export function SectionHeading({ title, aside }: SectionHeadingProps) {
  return (
    <Row wrap style={styles.heading}>
      <Text role='heading' variant='heading'>
        {title}
      </Text>
      <Note>{aside}</Note>
    </Row>
  )
}

export function Section({ children, ...heading }: SectionHeadingProps & { children: ReactNode }) {
  return (
    <Stack gap='sm'>
      <SectionHeading {...heading} />
      {children}
    </Stack>
  )
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', paddingTop: SPACE.sm },
})
