import { questions } from '@/entities/question'
import { t } from '@/shared/i18n'
import { useAll, useServices } from '@/shared/records'
import { useToast } from '@/shared/ui'
import { addQuestion, deleteQuestion, isOnList, type Wording } from '../model/actions'

/** Adds a ready-made question with one tap, once, and offers Undo. */
export function useAddQuestion() {
  const services = useServices()
  const toast = useToast()
  const all = useAll(questions)
  return {
    isOnList: (wording: Wording) => isOnList(all, wording),
    async add(wording: Wording) {
      if (!isOnList(all, wording)) {
        const added = await addQuestion(services, wording)
        toast.show(t('questions.added'), () => deleteQuestion(services, added))
      }
    },
  }
}
