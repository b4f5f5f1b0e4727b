import type { GuideService } from '@/shared/device'
import type { Switches } from '../standIns/switches'

export function createGuideStandIn(switches: Switches): GuideService {
  const reply = () =>
    switches.getState().guides === 'failing' ? Promise.reject(new Error('Refused')) : Promise.resolve([])
  return { fetchIndex: reply, fetchGuide: reply }
}
