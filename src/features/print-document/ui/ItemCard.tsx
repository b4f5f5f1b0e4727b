import { CORNER, SPACE, themedStyles } from '@/shared/appearance'
import { LineChart } from '@/shared/chart'
import { inLanguage, t, type Language } from '@/shared/i18n'
import { joinParts } from '@/shared/lib'
import { linesOf, type DocumentItem, type DocumentSection } from '@/shared/printing'
import { Card, Detail, Fact, Note, Row, Stack, Text } from '@/shared/ui'

function Cells({ item, section }: { item: DocumentItem; section: DocumentSection }) {
  const styles = useStyles()
  return (
    <Row wrap gap='xs'>
      {item.cells?.map(
        (cell, index) =>
          cell && (
            <Stack key={index} style={styles.cell}>
              <Text variant='label'>
                {joinParts([section.columns?.[index]?.replace('\n', ' '), typeof cell === 'object' && cell.text])}
              </Text>
            </Stack>
          ),
      )}
    </Row>
  )
}

interface ItemCardProps {
  item?: DocumentItem
  section: DocumentSection
  language: Language
}

/** One item of a printout, as the phone shows it. Without an item, the whole section's facts. */
export function ItemCard({ item, section, language }: ItemCardProps) {
  if (!item) {
    return (
      <Card accent testID='document-facts'>
        {section.items.map((fact, index) => (
          <Fact key={index} label={fact.title}>
            {linesOf(fact).join('\n')}
          </Fact>
        ))}
      </Card>
    )
  }
  return (
    <Card testID='document-item'>
      <Detail icon='star-filled' color='brand'>
        {item.starred ? inLanguage(language, () => t('printouts.mattersMost')) : undefined}
      </Detail>
      <Note variant='label' color='brand'>
        {item.group}
      </Note>
      <Text variant='strong'>{item.title}</Text>
      {linesOf(item).map((line, index) => (
        <Text key={index}>{line}</Text>
      ))}
      {item.cells && <Cells item={item} section={section} />}
      {item.chart && <LineChart data={item.chart} label={item.title} height={130} language={language} />}
      <Note>{item.chart && section.note}</Note>
    </Card>
  )
}

const useStyles = themedStyles(palette => ({
  cell: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.control,
    backgroundColor: palette.slateTint,
  },
}))
