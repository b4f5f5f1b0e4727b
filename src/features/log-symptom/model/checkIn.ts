import { symptomEntries, type SymptomEntry } from '@/entities/symptom'
import { happenedBy, stamped } from '@/shared/entries'
import { createQueue, HOUR, isoOf, MINUTE, newId, stampAt } from '@/shared/lib'
import type { Services } from '@/shared/records'

/** Another answer this soon is a correction. Up to an hour later it could be either, and after that it is a new entry. */
const SURE_CORRECTION = 5 * MINUTE
const POSSIBLE_CORRECTION = HOUR

const ageOf = ({ recordedAt }: SymptomEntry, now: number) => now - Date.parse(recordedAt)

/** The entry that another answer might correct. */
export function answerInReach(entries: readonly SymptomEntry[], now: number): SymptomEntry | undefined {
  const last = happenedBy(entries, now).at(-1)
  return last && ageOf(last, now) <= POSSIBLE_CORRECTION ? last : undefined
}

type Ask = (earlier: SymptomEntry) => Promise<'correct' | 'add' | undefined>

export function createCheckIn({ records, device }: Services) {
  const inTurn = createQueue()

  /** Saves a severity, and gives the way to undo it. Gives nothing when the user backs out of the question. */
  const log = (symptomTypeId: string, severity: number, ask: Ask) =>
    inTurn(async () => {
      const now = device.clock.now()
      const from = isoOf(now - POSSIBLE_CORRECTION)
      const entries = await records.readLog(symptomEntries, { parentIds: [symptomTypeId], from })
      const earlier = answerInReach(entries, now)
      // A later entry shows that the clock was set back, so this one may be much older than it looks.
      const isSure = earlier && earlier === entries.at(-1) && ageOf(earlier, now) <= SURE_CORRECTION
      const meant = !earlier || isSure ? 'correct' : await ask(earlier)
      if (!meant) {
        return undefined
      }

      const corrected = meant === 'correct' ? earlier : undefined
      const entry = { ...(corrected ?? { id: newId(), symptomTypeId, ...stamped(stampAt(now)) }), severity }
      await records.change(change => change.put(symptomEntries, entry))
      const undo = () =>
        records.change(change =>
          corrected
            ? change.patch(symptomEntries, entry.id, { severity: corrected.severity })
            : change.remove(symptomEntries, entry),
        )
      return { corrected, undo }
    })

  return { log }
}

export type CheckIn = ReturnType<typeof createCheckIn>
