import * as z from 'zod'
import { SYMPTOM_NAME_LIMIT, symptomEntries, typeNamed } from '@/entities/symptom'
import { typed } from '@/shared/lib'
import type { Services } from '@/shared/records'

export function entryRules({ now }: { now: number }) {
  return z.object({
    name: typed.text(SYMPTOM_NAME_LIMIT, 'Choose a symptom, or type its name.'),
    severity: z.number(),
    recordedAt: typed.pastInstant(now),
    notes: typed.optionalText(2000),
  })
}

export function saveEntry({ records, device }: Services, id: string, form: z.infer<ReturnType<typeof entryRules>>) {
  const { name, ...fields } = form
  return records.change(change => {
    const symptomTypeId = typeNamed(change, name, device.clock.now()).id
    return change.put(symptomEntries, { ...change.get(symptomEntries, id), id, symptomTypeId, ...fields })
  })
}
