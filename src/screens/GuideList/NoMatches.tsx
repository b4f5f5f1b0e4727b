import { t } from '@/shared/i18n'
import { useRouter } from '@/shared/routes'
import { Button, Card, Note, Text } from '@/shared/ui'

/** Sits right under the search field, where the keyboard cannot cover it. */
export function NoMatches({ query, onClear }: { query: string; onClear(): void }) {
  const router = useRouter()
  return (
    <Card>
      <Text role='heading' variant='heading'>
        {t('guides.noMatch', { query })}
      </Text>
      <Note variant='body'>{t('guides.noMatchHint')}</Note>
      <Button label={t('guides.seeAll')} onPress={onClear} />
      <Button label={t('guides.writeQuestion')} look='outlined' onPress={() => router.navigate('QuestionEdit', {})} />
    </Card>
  )
}
