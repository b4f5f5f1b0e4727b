import type { GuideService } from '@/shared/device'
import type { Switches } from '../standIns/switches'
import { SAMPLE_INDEX, sampleGuide } from './sampleGuides'

const SLOW_REPLY_MS = 2000

export function createGuideStandIn(switches: Switches): GuideService {
  async function reply(usual: unknown, empty: unknown) {
    const { guides: mode } = switches.getState()
    if (mode === 'slow') {
      await new Promise(resolve => setTimeout(resolve, SLOW_REPLY_MS))
    }
    if (mode === 'failing' || usual === undefined) {
      throw new Error('The guide service refused')
    }
    return mode === 'empty' ? empty : usual
  }
  return {
    fetchIndex: () => reply(SAMPLE_INDEX, []),
    fetchGuide: id => reply(sampleGuide(id), { id, sections: [] }),
  }
}
