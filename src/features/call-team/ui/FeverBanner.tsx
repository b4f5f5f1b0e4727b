import { carePlan } from '@/entities/care-plan'
import { useNow } from '@/shared/device'
import { useSingle } from '@/shared/records'
import { Banner } from '@/shared/ui'
import { feverWarning, type Temperatures } from '../model/temperatures'

export function FeverBanner({ temperatures }: { temperatures: Temperatures }) {
  const warning = feverWarning(temperatures, useSingle(carePlan), useNow())
  return warning ? <Banner urgent tone='danger' icon='thermometer' {...warning} /> : null
}
