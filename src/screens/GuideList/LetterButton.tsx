import { Keyboard } from 'react-native'
import { letterOf, type Guide } from '@/entities/guide'
import { CORNER, SIZE, SPACE, themedStyles } from '@/shared/appearance'
import { useTextRoom } from '@/shared/device'
import { t } from '@/shared/i18n'
import { Row, Sheet, Text, Touchable, useDialogs } from '@/shared/ui'

interface LetterButtonProps {
  guides: readonly Guide[]
  onJump(letter: string): void
}

/** A sheet of large letters: a thin rail down the edge needs a steady finger. */
export function LetterButton({ guides, onJump }: LetterButtonProps) {
  const styles = useStyles()
  const { present } = useDialogs()
  const { fontScale } = useTextRoom()
  const title = t('guides.jump')
  const side = SIZE.touch + SPACE.xs * fontScale ** 2

  const handlePress = async () => {
    Keyboard.dismiss()
    const chosen = await present<string>(title, close => (
      <Sheet title={title} onClose={close}>
        <Row wrap>
          {[...new Set(guides.map(letterOf))].map(letter => (
            <Touchable
              key={letter}
              onPress={() => close(letter)}
              style={[styles.letter, { width: side, height: side }]}
            >
              <Text variant='heading' color='brand'>
                {letter}
              </Text>
            </Touchable>
          ))}
        </Row>
      </Sheet>
    ))
    if (chosen) {
      onJump(chosen)
    }
  }

  return (
    <Touchable aria-label={title} onPress={handlePress} style={styles.button}>
      <Text variant='strong' color='brand'>
        {t('guides.aToZ')}
      </Text>
    </Touchable>
  )
}

const useStyles = themedStyles(palette => ({
  button: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingHorizontal: SPACE.sm + SPACE.xs,
    borderWidth: 1,
    borderColor: palette.brand,
    borderRadius: CORNER.card,
  },
  letter: { alignItems: 'center', borderRadius: CORNER.card, backgroundColor: palette.brandTint },
}))
