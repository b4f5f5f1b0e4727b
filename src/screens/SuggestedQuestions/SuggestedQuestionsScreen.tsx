import { useState } from 'react'
import { View } from 'react-native'
import { newQuestion, questions } from '@/entities/question'
import { SUGGESTED_QUESTIONS } from '@/features/write-question'
import { newId } from '@/shared/lib'
import { useAll, useServices } from '@/shared/records'
import { Icon, ListRow, Note, Page, Segments, useToast } from '@/shared/ui'

const MOMENTS = Object.keys(SUGGESTED_QUESTIONS).map(moment => ({ value: moment, label: moment }))

export function SuggestedQuestionsScreen() {
  const { records, device } = useServices()
  const toast = useToast()
  const [moment, setMoment] = useState('Diagnosis')
  const asked = new Set(useAll(questions).flatMap(({ status, text }) => (status === 'open' ? [text] : [])))

  const handleAdd = async (text: string) => {
    const added = await records.change(change => change.put(questions, newQuestion(newId(), text, device.clock.now())))
    toast.show('Added to your questions', () => records.remove(questions, added))
  }

  return (
    <Page>
      <Segments label='Topic' options={MOMENTS} value={moment} onChange={setMoment} />
      <Note>Tap a question to add it to your list. You can reword it there.</Note>
      <View>
        {SUGGESTED_QUESTIONS[moment]?.map(text => (
          <ListRow
            key={text}
            label={text}
            detail={asked.has(text) ? 'On your list' : undefined}
            trailing={<Icon name={asked.has(text) ? 'check' : 'plus-circle'} size={24} />}
            onPress={() => asked.has(text) || handleAdd(text)}
          />
        ))}
      </View>
    </Page>
  )
}
