import { useMemo } from 'react'
import * as z from 'zod'
import { entryFields } from '@/shared/entries'
import { inLanguage, useLanguage } from '@/shared/i18n'
import { fold, isoOf, newId, sortBy, stored } from '@/shared/lib'
import { defineKind, defineLog, useAll, type Change } from '@/shared/records'
import { symptomName, symptomNames } from './names'

export const SYMPTOM_NAME_LIMIT = 60
export const MAX_SEVERITY = 10

const typeSchema = z.object({
  id: stored.id,
  /** As it was chosen or typed. Show it with `symptomName`. */
  name: stored.text(SYMPTOM_NAME_LIMIT),
  builtIn: z.enum(symptomNames.keys).optional(),
  inCheckIn: z.boolean(),
  createdAt: stored.instant,
})

const entrySchema = z.object({
  ...entryFields,
  symptomTypeId: stored.id,
  severity: z.int().min(0).max(MAX_SEVERITY),
  calendarEventId: z.string().optional(),
})

export type SymptomType = z.infer<typeof typeSchema>
export type SymptomEntry = z.infer<typeof entrySchema>

/** Format 1 offered its names in English, and kept only the words. */
function withBuiltInKey(record: unknown) {
  const type = record as SymptomType
  const { builtIn } = inLanguage('en', () => symptomNames.named(type.name))
  return builtIn ? { ...type, builtIn } : type
}

export const symptomTypes = defineKind({
  key: 'symptomTypes',
  label: 'symptoms.typeRecords',
  scope: 'personal',
  version: 2,
  upgrades: { 1: withBuiltInKey },
  schema: typeSchema,
})

export const symptomEntries = defineLog<SymptomEntry>({
  key: 'symptomEntries',
  label: 'symptoms.entryRecords',
  scope: 'personal',
  version: 2,
  upgrades: { 1: entry => entry },
  schema: entrySchema,
  parentKey: symptomTypes.key,
  parentOf: entry => entry.symptomTypeId,
  timeOf: entry => entry.recordedAt,
  deviceFields: ['calendarEventId'],
})

/** The symptom with this name. Made if there is none. */
export function typeNamed(change: Change, name: string, now: number): SymptomType {
  return (
    symptomNames.find(change.all(symptomTypes), name) ??
    change.put(symptomTypes, { id: newId(), ...symptomNames.named(name), inCheckIn: true, createdAt: isoOf(now) })
  )
}

/** In alphabetical order. */
export function useSymptomTypes(): SymptomType[] {
  const types = useAll(symptomTypes)
  const language = useLanguage()
  return useMemo(() => inLanguage(language, () => sortBy(types, type => fold(symptomName(type)))), [types, language])
}
