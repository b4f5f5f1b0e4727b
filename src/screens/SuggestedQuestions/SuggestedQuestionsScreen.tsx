import { useState } from 'react'
import { View } from 'react-native'
import { doctors } from '@/entities/doctor'
import { suggestedQuestions, TOPICS, useAddQuestion, type Topic } from '@/features/write-question'
import { t } from '@/shared/i18n'
import { useRecord } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { Icon, ListRow, Note, Page, Segments } from '@/shared/ui'

export function SuggestedQuestionsScreen({ route }: ScreenProps<'SuggestedQuestions'>) {
  const doctorId = route.params?.doctorId
  const doctor = useRecord(doctors, doctorId)
  const { isOnList, add } = useAddQuestion()
  const [topic, setTopic] = useState<Topic>('diagnosis')
  const topics = TOPICS.map(value => ({ value, label: t(`questions.topic.${value}`) }))

  return (
    <Page>
      <Segments label={t('questions.topicField')} options={topics} value={topic} onChange={setTopic} />
      <Note>{doctor ? t('questions.tapToAddFor', { name: doctor.name }) : t('questions.tapToAdd')}</Note>
      <View>
        {suggestedQuestions(topic).map(text => {
          const listed = isOnList({ text, doctorId })
          return (
            <ListRow
              key={text}
              label={text}
              detail={listed ? t('questions.onList') : undefined}
              trailing={<Icon name={listed ? 'check' : 'plus-circle'} size={24} />}
              onPress={() => add({ text, doctorId })}
            />
          )
        })}
      </View>
    </Page>
  )
}
