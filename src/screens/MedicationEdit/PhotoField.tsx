import { View } from 'react-native'
import { MEDICATION_LIMITS, Photo } from '@/entities/medication'
import type { MedicationValues } from '@/features/edit-medication'
import { CORNER, SPACE, themedStyles } from '@/shared/appearance'
import type { Form } from '@/shared/forms'
import { FieldFrame, Icon, IconButton, Row, Text, Touchable, useDialogs } from '@/shared/ui'
import { PhotoViewer } from './PhotoViewer'
import { useAddPhotos } from './useAddPhotos'

export function PhotoField({ id, form }: { id: string; form: Form<MedicationValues> }) {
  const styles = useStyles()
  const { present } = useDialogs()
  const handleAdd = useAddPhotos(id, form)
  const { value: paths, onChange } = form.field('photoUris')

  return (
    <FieldFrame hint={`Up to ${MEDICATION_LIMITS.photos} photos`}>
      <Row wrap>
        {paths.map((path, index) => (
          <View key={path} style={styles.cell}>
            <Touchable
              aria-label={`Enlarge photo ${index + 1}`}
              onPress={() => present('Photo', close => <PhotoViewer path={path} onClose={close} />)}
            >
              <Photo path={path} style={styles.thumbnail} />
            </Touchable>
            <IconButton
              icon='trash-2'
              color='danger'
              label={`Remove photo ${index + 1}`}
              onPress={() => onChange(paths.filter(other => other !== path))}
              style={styles.remove}
            />
          </View>
        ))}
        <Touchable
          aria-label='Add photo'
          disabled={paths.length >= MEDICATION_LIMITS.photos}
          onPress={handleAdd}
          style={styles.well}
        >
          <Icon name='camera' size={28} />
          <Text variant='strong' centered>
            Add photo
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
