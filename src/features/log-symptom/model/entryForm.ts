import * as z from 'zod'
import {
  suggestsFever,
  SYMPTOM_NAME_LIMIT,
  symptomEntries,
  symptomTypes,
  typeNamed,
  type SymptomEntry,
} from '@/entities/symptom'
import { entryRules, stamped, type EntryValues } from '@/shared/entries'
import { t } from '@/shared/i18n'
import { DAY, typed } from '@/shared/lib'
import type { Services } from '@/shared/records'
import { mergeWithin, questionsAbout } from './mergeTypes'

type EntryForm = Pick<SymptomEntry, 'severity' | 'recordedAt' | 'offset' | 'notes'> & { name: string }

export function symptomEntryRules(context: { values: EntryValues; now: number }, saved: SymptomEntry | undefined) {
  return z
    .object({
      name: typed.text(SYMPTOM_NAME_LIMIT, t('symptoms.chooseSymptom')),
      severity: z.number(),
      ...entryRules(context, saved),
    })
    .transform(({ when, ...fields }): EntryForm => ({ ...fields, ...stamped(when) }))
}

/** A new entry brings a past symptom back. Giving a symptom's only entry another name leaves no empty symptom. */
export async function saveEntry({ records, device }: Services, id: string, { name, ...fields }: EntryForm) {
  const formerId = records.get(symptomEntries, id)?.symptomTypeId
  const newest = formerId ? await records.readLog(symptomEntries, { parentIds: [formerId], newest: 2 }) : []

  return records.change(async change => {
    const type = typeNamed(change, name, device.clock.now())
    const former = formerId && formerId !== type.id ? change.get(symptomTypes, formerId) : undefined
    // A built-in name is no typing slip, so it stays for the questions that are about it.
    if (former && newest.length === 1 && !(former.builtIn && questionsAbout(change, former).length > 0)) {
      await mergeWithin(change, former, type)
    }
    if (!formerId && !type.inCheckIn) {
      change.put(symptomTypes, { ...type, inCheckIn: true })
    }
    return change.put(symptomEntries, { ...change.get(symptomEntries, id), id, symptomTypeId: type.id, ...fields })
  })
}

/** A fever or chills in the last 24 hours. */
export function callsForTemperature(name: string, { severity, recordedAt }: SymptomEntry, now: number): boolean {
  return severity > 0 && now - Date.parse(recordedAt) <= DAY && suggestsFever(name)
}
