import { useState } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SPACE, themedStyles } from '@/shared/appearance'
import { t } from '@/shared/i18n'
import { Button, Columns } from '@/shared/ui'
import { Photo } from './Photo'

const ZOOM = 2.5

/** Zooms by a button, since numb fingers cannot pinch. */
export function PhotoViewer({ path, onClose }: { path: string; onClose(): void }) {
  const styles = useStyles()
  const { top, bottom } = useSafeAreaInsets()
  const [frame, setFrame] = useState({ width: 0, height: 0 })
  const [zoomed, setZoomed] = useState(false)
  const scale = zoomed ? ZOOM : 1

  return (
    <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
      <ScrollView tabIndex={0} onLayout={event => setFrame(event.nativeEvent.layout)}>
        <ScrollView tabIndex={0} horizontal>
          <Photo path={path} whole style={{ width: frame.width * scale, height: frame.height * scale }} />
        </ScrollView>
      </ScrollView>
      <View style={styles.buttons}>
        <Columns fitted>
          <Button
            look='outlined'
            icon={zoomed ? 'zoom-out' : 'zoom-in'}
            label={t(zoomed ? 'photos.zoomOut' : 'photos.zoomIn')}
            onPress={() => setZoomed(!zoomed)}
          />
          <Button label={t('common.close')} onPress={() => onClose()} />
        </Columns>
      </View>
    </View>
  )
}

const useStyles = themedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
  buttons: { padding: SPACE.md },
}))
