import type { Device } from '@/shared/device'
import { Records } from '@/shared/records'
import { MIGRATIONS } from './migrations'
import { RECORD_KINDS } from './recordKinds'

export function createRecords({ storage, photos }: Pick<Device, 'storage' | 'photos'>): Records {
  // Version 1 raised no flag, so its photos are the only sign.
  const wasInUse = async () => (await storage.hasFlag('in-use')) || (await photos.list()).length > 0
  return new Records(storage, RECORD_KINDS, { wasInUse, migrations: MIGRATIONS })
}
