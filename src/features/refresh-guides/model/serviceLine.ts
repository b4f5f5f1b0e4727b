import { guideServices } from '@/entities/guide'
import { OversizeError, RefusalError } from '@/shared/api'
import type { Device, GuideService } from '@/shared/device'
import type { Language } from '@/shared/i18n'
import { DAY, HOUR, isoOf } from '@/shared/lib'
import type { Records } from '@/shared/records'

export type GuideDevice = Pick<Device, 'guides' | 'guidesEs' | 'network' | 'clock'>

/** Why a list or a guide did not arrive. */
export type Setback =
  | { cause: 'unanswered' | 'unsound' | 'tooLarge' }
  | { cause: 'refused'; status: number }
  | { cause: 'busy'; until: number }
  | { cause: 'unsaved'; error: unknown }

const TOO_MANY_REQUESTS = 429
const USUAL_WAIT_MS = HOUR
const SHORTEST_WAIT_MS = 1000
const LONGEST_WAIT_MS = DAY

/** Retry-After is a number of seconds, or a date. */
function waitAskedBy({ retryAfter = '' }: RefusalError, now: number): number {
  const wait = /^\d+$/.test(retryAfter) ? Number(retryAfter) * 1000 : Date.parse(retryAfter) - now
  return Number.isNaN(wait) ? USUAL_WAIT_MS : Math.min(LONGEST_WAIT_MS, Math.max(SHORTEST_WAIT_MS, wait))
}

/** The way to one language's service. Nothing is sent while the service has asked for a pause, even after a restart. */
export class ServiceLine {
  private readonly service: GuideService | undefined
  private waitUntil: number

  constructor(
    readonly records: Records,
    readonly device: GuideDevice,
    readonly language: Language,
  ) {
    this.service = language === 'es' ? device.guidesEs : device.guides
    this.waitUntil = Date.parse(records.get(guideServices, language)?.waitUntil ?? isoOf(0))
  }

  /** Why no request can go out now. */
  barrier(): Setback | undefined {
    const wait = this.waitUntil - this.device.clock.now()
    // A longer wait means that the clock was wrong when it was noted.
    if (wait > 0 && wait <= LONGEST_WAIT_MS) {
      return { cause: 'busy', until: this.waitUntil }
    }
    return this.service && this.device.network.isOnline() ? undefined : { cause: 'unanswered' }
  }

  async ask(request: (service: GuideService) => Promise<unknown>): Promise<{ reply?: unknown; setback?: Setback }> {
    const setback = this.barrier()
    if (setback || !this.service) {
      return { setback }
    }
    try {
      return { reply: await request(this.service) }
    } catch (error) {
      if (error instanceof RefusalError) {
        const asksForPause = error.status === TOO_MANY_REQUESTS || error.retryAfter
        return { setback: asksForPause ? await this.pause(error) : { cause: 'refused', status: error.status } }
      }
      return { setback: { cause: error instanceof OversizeError ? 'tooLarge' : 'unanswered' } }
    }
  }

  private async pause(refusal: RefusalError): Promise<Setback> {
    const { language: id } = this
    const now = this.device.clock.now()
    const until = (this.waitUntil = now + waitAskedBy(refusal, now))
    await this.records
      .change(change => change.put(guideServices, { ...change.get(guideServices, id), id, waitUntil: isoOf(until) }))
      // It still holds until the app ends.
      .catch(() => undefined)
    return { cause: 'busy', until }
  }
}
