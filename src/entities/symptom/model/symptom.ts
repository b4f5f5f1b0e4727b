import { useMemo } from 'react'
import * as z from 'zod'
import { fold, isoOf, newId, sortBy, stored, tidy } from '@/shared/lib'
import { defineKind, defineLog, useAll, type Change } from '@/shared/records'

export const SYMPTOM_LIMITS = { name: 60, notes: 2000 } as const
export const MAX_SEVERITY = 10

const typeSchema = z.object({
  id: stored.id,
  name: stored.text(SYMPTOM_LIMITS.name),
  inCheckIn: z.boolean(),
  createdAt: stored.instant,
})

const entrySchema = z.object({
  id: stored.id,
  symptomTypeId: stored.id,
  severity: z.int().min(0).max(MAX_SEVERITY),
  recordedAt: stored.instant,
  notes: stored.text(SYMPTOM_LIMITS.notes).optional(),
  calendarEventId: z.string().optional(),
})

export type SymptomType = z.infer<typeof typeSchema>
export type SymptomEntry = z.infer<typeof entrySchema>

export const symptomTypes = defineKind({
  key: 'symptomTypes',
  label: 'symptoms.typeRecords',
  scope: 'personal',
  version: 1,
  schema: typeSchema,
})

export const symptomEntries = defineLog<SymptomEntry>({
  key: 'symptomEntries',
  label: 'symptoms.entryRecords',
  scope: 'personal',
  version: 1,
  schema: entrySchema,
  parentKey: symptomTypes.key,
  parentOf: entry => entry.symptomTypeId,
  timeOf: entry => entry.recordedAt,
  deviceFields: ['calendarEventId'],
})

export function findByName(types: readonly SymptomType[], name: string): SymptomType | undefined {
  const wanted = fold(name)
  return types.find(type => fold(type.name) === wanted)
}

/** The type with this name, however it is capitalised or spaced. Made if there is none. */
export function typeNamed(change: Change, name: string, now: number): SymptomType {
  return (
    findByName(change.all(symptomTypes), name) ??
    change.put(symptomTypes, { id: newId(), name: tidy(name), inCheckIn: true, createdAt: isoOf(now) })
  )
}

/** In alphabetical order. */
export function useSymptomTypes(): SymptomType[] {
  const types = useAll(symptomTypes)
  return useMemo(() => sortBy(types, ({ name }) => fold(name)), [types])
}
