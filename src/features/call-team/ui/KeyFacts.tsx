import { View } from 'react-native'
import { SPACE, themedStyles, type Hue } from '@/shared/appearance'
import { useTextRoom } from '@/shared/device'
import { isolate } from '@/shared/i18n'
import { Card, Disc, Note, Row, Stack, Text } from '@/shared/ui'
import type { KeyFact } from '../model/keyFacts'

interface KeyFactsProps {
  facts: readonly KeyFact[]
  /** For someone who reads the phone at arm's length. */
  handedOver?: boolean
  bar?: Hue
}

export function KeyFacts({ facts, handedOver, bar }: KeyFactsProps) {
  const styles = useStyles()
  const { cramped } = useTextRoom()
  const roomy = handedOver && !cramped
  const large = cramped ? 'heading' : 'large'

  return (
    <Card bar={bar}>
      {facts.map(({ label, icon, hue, entries, note }, index) => (
        <Row key={label} gap='md' accessible testID='key-fact' style={[styles.fact, index > 0 && styles.ruled]}>
          {icon && !cramped && <Disc icon={icon} hue={hue} size={40} />}
          <Stack gap='xs' grow>
            <Note variant={roomy ? 'strong' : 'label'}>{label}</Note>
            {entries.map(({ text, details, minor }, place) => (
              <View key={place}>
                <Text variant={(roomy && (minor ? 'large' : 'title')) || (minor ? 'strong' : large)}>
                  {isolate(text)}
                </Text>
                {details?.map((detail, line) => (
                  <Note key={line} variant={roomy ? 'large' : 'body'} color='text' style={styles.detail}>
                    {detail}
                  </Note>
                ))}
              </View>
            ))}
            <Note>{note}</Note>
          </Stack>
        </Row>
      ))}
    </Card>
  )
}

const useStyles = themedStyles(palette => ({
  fact: { alignItems: 'flex-start' },
  ruled: { paddingTop: SPACE.sm, borderTopWidth: 1, borderColor: palette.rule },
  detail: { fontWeight: '400' },
}))
