import type { LockPort } from '@/shared/device'

export const lock: LockPort = {}
