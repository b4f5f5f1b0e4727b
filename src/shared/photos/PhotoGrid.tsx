import { View } from 'react-native'
import { CORNER, SPACE, themedStyles } from '@/shared/appearance'
import { t } from '@/shared/i18n'
import { FieldFrame, Icon, IconButton, Row, Text, Touchable, useDialogs, type Action } from '@/shared/ui'
import { Photo } from './Photo'
import { PhotoViewer } from './PhotoViewer'

interface PhotoGridProps {
  paths: readonly string[]
  limit: number
  onAdd: Action
  onRemove?(path: string): void
}

export function PhotoGrid({ paths, limit, onAdd, onRemove }: PhotoGridProps) {
  const styles = useStyles()
  const { present } = useDialogs()

  return (
    <FieldFrame hint={t('photos.photoLimit', { limit })}>
      <Row wrap>
        {paths.map((path, index) => (
          <View key={path} style={styles.cell}>
            <Touchable
              aria-label={t('photos.enlargePhoto', { number: index + 1 })}
              onPress={() => present(t('photos.photo'), close => <PhotoViewer path={path} onClose={close} />)}
            >
              <Photo path={path} style={styles.thumbnail} />
            </Touchable>
            {onRemove && (
              <IconButton
                icon='trash-2'
                color='danger'
                label={t('photos.removePhoto', { number: index + 1 })}
                onPress={() => onRemove(path)}
                style={styles.remove}
              />
            )}
          </View>
        ))}
        <Touchable
          aria-label={t('photos.addPhoto')}
          disabled={paths.length >= limit}
          onPress={onAdd}
          style={styles.well}
        >
          <Icon name='camera' size={28} />
          <Text variant='strong' centered>
            {t('photos.addPhoto')}
          </Text>
        </Touchable>
      </Row>
    </FieldFrame>
  )
}

const useStyles = themedStyles(palette => ({
  cell: { flexGrow: 1, width: '45%', maxWidth: '49%' },
  thumbnail: { height: 132 },
  remove: { position: 'absolute', top: SPACE.xs, right: SPACE.xs, backgroundColor: palette.card },
  well: {
    width: '100%',
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.md,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: palette.outline,
    borderRadius: CORNER.card,
    backgroundColor: palette.field,
  },
}))
