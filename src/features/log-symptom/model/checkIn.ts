import { createStore } from 'zustand'
import { symptomEntries, type SymptomEntry } from '@/entities/symptom'
import { createQueue, isoOf, MINUTE, newId } from '@/shared/lib'
import type { Services } from '@/shared/records'

const CORRECTION_WINDOW = 5 * MINUTE

/** The entry, while a tap would still correct it. */
export function correctable(entry: SymptomEntry | undefined, now: number) {
  return entry && now - Date.parse(entry.recordedAt) <= CORRECTION_WINDOW ? entry : undefined
}

/** One sitting at the check-in screen. `latest` holds the entry that it last made for each symptom. */
export function createCheckIn({ records, device }: Services) {
  const latest = createStore<Record<string, SymptomEntry | undefined>>(() => ({}))
  const inTurn = createQueue()

  /** Saves a severity, and gives the way to undo it. A second one within five minutes corrects the first. */
  const log = (symptomTypeId: string, severity: number) =>
    inTurn(async () => {
      const now = device.clock.now()
      const previous = latest.getState()[symptomTypeId]
      const corrected = correctable(previous, now)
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
