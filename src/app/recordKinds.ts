import { guideKinds } from '@/entities/guide'
import { settings } from '@/entities/settings'
import type { RecordKind } from '@/shared/records'

/** Storage, erasing and backup all follow from this list. */
export const RECORD_KINDS: readonly RecordKind[] = [settings, ...guideKinds]
