import { followUps } from '@/entities/follow-up'
import { questions } from '@/entities/question'
import { treatments } from '@/entities/treatment'
import { visits } from '@/entities/visit'

export const VISIT_KINDS = [questions, visits, treatments, followUps]
