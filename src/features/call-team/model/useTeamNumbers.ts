import { carePlan, numbersOf } from '@/entities/care-plan'
import { doctors } from '@/entities/doctor'
import { currentLanguage, inLanguage } from '@/shared/i18n'
import { useAll, useSingle } from '@/shared/records'

export function useTeamNumbers(language = currentLanguage()) {
  const [plan, all] = [useSingle(carePlan), useAll(doctors)]
  return inLanguage(language, () => numbersOf(plan, all))
}
