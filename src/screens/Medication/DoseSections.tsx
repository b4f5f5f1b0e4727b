import type { Plan } from '@/entities/medication'

export function DoseSections({ plan }: { plan: Plan }) {
  return plan && null
}
