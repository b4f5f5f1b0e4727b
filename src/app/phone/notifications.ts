import type { NotificationPort } from '@/shared/device'

export function createNotifications(): NotificationPort {
  return {}
}
