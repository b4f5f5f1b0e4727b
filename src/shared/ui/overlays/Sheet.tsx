import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { CORNER, SPACE, themedStyles } from '@/shared/appearance'
import { t } from '@/shared/i18n'
import { Row, Stack } from '../basics/Stack'
import { Text } from '../basics/Text'
import { IconButton } from '../controls/IconButton'
import { Backdrop } from './Backdrop'

const SLIDE = { duration: 250 }

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />
}

function Handle() {
  return <View style={useStyles().handle} />
}

interface SheetProps {
  title: string
  onClose(): void
  /** No text fields: a sheet does not move for the keyboard. */
  children: ReactNode
}

export function Sheet({ title, onClose, children }: SheetProps) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  return (
    <>
      <Backdrop onPress={() => onClose()} />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={Background}
        handleComponent={Handle}
        animationConfigs={SLIDE}
        topInset={insets.top + SPACE.xl}
        enablePanDownToClose
        enableOverDrag={false}
        overDragResistanceFactor={0}
        onClose={() => onClose()}
      >
        <BottomSheetScrollView>
          <Stack gap='sm' style={[styles.content, { paddingBottom: insets.bottom + SPACE.md }]}>
            <Row style={styles.heading}>
              <Text role='heading' variant='heading'>
                {title}
              </Text>
              <IconButton icon='x' label={t('common.close')} color='quiet' onPress={() => onClose()} />
            </Row>
            {children}
          </Stack>
        </BottomSheetScrollView>
      </BottomSheet>
    </>
  )
}

const useStyles = themedStyles(palette => ({
  background: { borderTopLeftRadius: CORNER.sheet, borderTopRightRadius: CORNER.sheet, backgroundColor: palette.page },
  handle: {
    alignSelf: 'center',
    width: 55,
    height: 5,
    marginVertical: SPACE.sm,
    borderRadius: CORNER.round,
    backgroundColor: palette.outline,
  },
  content: { paddingHorizontal: SPACE.md },
  heading: { justifyContent: 'space-between' },
}))
