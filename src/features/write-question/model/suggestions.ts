import { t } from '@/shared/i18n'

/** Questions to put to a care team, by moment. They ask; they advise nothing. */
const BY_TOPIC = {
  diagnosis: ['name', 'stage', 'spread', 'tests', 'biomarkers', 'relatives', 'copies'],
  choosing: ['choices', 'aim', 'deadline', 'waiting', 'trial', 'children', 'working', 'secondOpinion'],
  sideEffects: ['likely', 'urgent', 'number', 'temperature', 'missedDose', 'avoid', 'lasting'],
  cost: ['price', 'bills', 'approval', 'cheaper', 'travel', 'timeOff'],
  after: ['checkUps', 'contact', 'changes', 'lateEffects', 'return', 'mood'],
  caregiving: ['home', 'watch', 'handling', 'permission', 'training', 'support'],
} as const

export type Topic = keyof typeof BY_TOPIC

export const TOPICS = Object.keys(BY_TOPIC) as Topic[]

export function suggestedQuestions(topic: Topic): string[] {
  return BY_TOPIC[topic].map(key => t(`questions.suggestion.${key}`))
}
