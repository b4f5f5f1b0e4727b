import { useRouter } from '@/shared/routes'
import { Button, Card, Note, Text } from '@/shared/ui'

/** Sits right under the search field, where the keyboard cannot cover it. */
export function NoMatches({ query, onClear }: { query: string; onClear(): void }) {
  const router = useRouter()
  return (
    <Card>
      <Text role='heading' variant='heading'>
        No guide matches “{query}”
      </Text>
      <Note variant='body'>Try the part of the body, or the name on a letter or report from your care team.</Note>
      <Button label='See all guides' onPress={onClear} />
      <Button label='Write a question' look='outlined' onPress={() => router.navigate('QuestionEdit', {})} />
    </Card>
  )
}
