import { carePlan } from '@/entities/care-plan'
import { doctors } from '@/entities/doctor'

export const TEAM_KINDS = [doctors, carePlan]
