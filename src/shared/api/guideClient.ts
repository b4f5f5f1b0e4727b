import axios from 'axios'
import type { GuideService } from '@/shared/device'

const TIME_LIMIT_MS = 15_000

export function createGuideClient(baseURL: string): GuideService {
  const client = axios.create({ baseURL, withCredentials: false })

  // axios's own timeout counts only silence on iOS, so a trickling reply would never end.
  async function get(path: string): Promise<unknown> {
    const controller = new AbortController()
    const timer = setTimeout(() => controller.abort(), TIME_LIMIT_MS)
    try {
      return (await client.get<unknown>(path, { signal: controller.signal })).data
    } finally {
      clearTimeout(timer)
    }
  }

  return {
    fetchIndex: () => get('guides/index'),
    fetchGuide: id => get(`guides/${encodeURIComponent(id)}`),
  }
}
