import { Keyboard } from 'react-native'
import { t } from '@/shared/i18n'
import { useRouter } from '@/shared/routes'
import { Button, Card, Columns, Icon, Row, Text } from '@/shared/ui'
import type { SearchedSymptom } from '../model/useSearchedSymptom'

/** Someone who looks up a symptom often has it now. */
export function SymptomOffer({ symptom: { name, ids } }: { symptom: SearchedSymptom }) {
  const router = useRouter()
  const open = (screen: 'SymptomEntryEdit' | 'QuestionEdit') => {
    Keyboard.dismiss()
    router.navigate(screen, ids)
  }

  return (
    <Card accent testID='guide-symptom'>
      <Row>
        <Icon name='activity' />
        <Text role='heading' variant='heading'>
          {name}
        </Text>
      </Row>
      <Columns>
        <Button label={t('guides.logThis')} onPress={() => open('SymptomEntryEdit')} />
        <Button label={t('guides.ask')} look='outlined' onPress={() => open('QuestionEdit')} />
      </Columns>
    </Card>
  )
}
