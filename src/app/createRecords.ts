import type { Device } from '@/shared/device'
import { Records } from '@/shared/records'
import { MIGRATIONS } from './migrations'
import { RECORD_KINDS } from './recordKinds'

export function createRecords({ storage, photos }: Pick<Device, 'storage' | 'photos'>): Records {
  return new Records(storage, RECORD_KINDS, async () => (await photos.list()).length > 0, MIGRATIONS)
}
