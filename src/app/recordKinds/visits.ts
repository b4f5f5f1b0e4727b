import { followUps, treatments } from '@/entities/care-plan'
import { questions } from '@/entities/question'
import { visits } from '@/entities/visit'

export const VISIT_KINDS = [questions, visits, treatments, followUps]
