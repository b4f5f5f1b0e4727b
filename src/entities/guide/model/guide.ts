import type { RecordKind } from '@/shared/records'

export const guideKinds: RecordKind[] = []
