import { nanoid } from 'nanoid'
import * as z from 'zod'

const madeIds = new Map<string, number>()

export function newId(): string {
  const id = nanoid()
  madeIds.set(id, madeIds.size)
  return id
}

/** True only when both ids were made since launch, and in that order. */
export const isMadeAfter = (id: string, earlierId: string) =>
  (madeIds.get(id) ?? -1) > (madeIds.get(earlierId) ?? Infinity)

/** Building blocks of stored schemas. They hold no rule that depends on the clock. */
export const stored = {
  id: z.string().regex(/^[\w:.-]{1,100}$/),
  /** Always as `toISOString` writes it, so that instants sort as text. */
  instant: z.iso.datetime({ precision: 3 }),
  /** Minutes ahead of UTC. */
  offset: z.int().min(-1080).max(1080),
  day: z.iso.date(),
  time: z.iso.time({ precision: -1 }),
  text: (limit: number) => z.string().min(1).max(limit),
}
