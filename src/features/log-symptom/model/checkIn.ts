import { createStore } from 'zustand'
import { symptomEntries, type SymptomEntry } from '@/entities/symptom'
import { createQueue, isoOf, MINUTE, newId } from '@/shared/lib'
import type { Services } from '@/shared/records'

const CORRECTION_WINDOW = 5 * MINUTE

/** One sitting at the check-in screen. `latest` holds the entry that it last made for each symptom. */
export function createCheckIn({ records, device }: Services) {
  const latest = createStore<Record<string, SymptomEntry | undefined>>(() => ({}))
  const inTurn = createQueue()

  /** Saves a severity, and gives the way to undo it. A second one within five minutes corrects the first. */
  const log = (symptomTypeId: string, severity: number) =>
    inTurn(async () => {
      const now = device.clock.now()
      const previous = latest.getState()[symptomTypeId]
      const corrected = previous && now - Date.parse(previous.recordedAt) <= CORRECTION_WINDOW ? previous : undefined
      const entry = { id: newId(), symptomTypeId, recordedAt: isoOf(now), ...corrected, severity }

      await records.change(change => change.put(symptomEntries, entry))
      latest.setState({ [symptomTypeId]: entry })

      return async () => {
        await records.change(change =>
          corrected ? change.put(symptomEntries, corrected) : change.remove(symptomEntries, entry),
        )
        latest.setState({ [symptomTypeId]: previous })
      }
    })

  return { latest, log }
}

export type CheckIn = ReturnType<typeof createCheckIn>
