import axios, { isAxiosError } from 'axios'
import type { GuideService } from '@/shared/device'

const TIME_LIMIT_MS = 15_000
const LARGEST_REPLY_BYTES = 4_000_000

/** The service answered with an error status. */
export class RefusalError extends Error {
  constructor(
    readonly status: number,
    /** The Retry-After header. */
    readonly retryAfter?: string,
  ) {
    super(`HTTP ${status}`)
  }
}

/** The reply was given up part-way, to spare the user's data. */
export class OversizeError extends Error {}

export function createGuideClient(baseURL: string): GuideService {
  const client = axios.create({ baseURL, withCredentials: false })

  // axios's own timeout counts only silence on iOS, so a trickling reply would never end.
  async function get(path: string): Promise<unknown> {
    const controller = new AbortController()
    const timer = setTimeout(() => controller.abort(), TIME_LIMIT_MS)
    let oversize = false
    const onDownloadProgress = ({ loaded }: { loaded: number }) => {
      oversize = loaded > LARGEST_REPLY_BYTES
      if (oversize) {
        controller.abort()
      }
    }
    try {
      return (await client.get<unknown>(path, { signal: controller.signal, onDownloadProgress })).data
    } catch (error) {
      if (isAxiosError(error) && error.response) {
        throw new RefusalError(error.response.status, error.response.headers['retry-after'] as string | undefined)
      }
      throw oversize ? new OversizeError() : error
    } finally {
      clearTimeout(timer)
    }
  }

  return {
    fetchIndex: () => get('guides/index'),
    fetchGuide: id => get(`guides/${encodeURIComponent(id)}`),
  }
}
