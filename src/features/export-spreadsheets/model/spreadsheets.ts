import { appointmentName, appointments, sessionOrder } from '@/entities/appointment'
import { countEntries, counterName, counters } from '@/entities/count'
import { courses } from '@/entities/course'
import { doctors } from '@/entities/doctor'
import { convert, formatReading, measurements, measureName, unitLabel } from '@/entities/measurement'
import { doseLog, formatAmount, medications, unitName } from '@/entities/medication'
import { formatDigits, labReports, labResults, labTests, rangeIn, testName } from '@/entities/result'
import { symptomEntries, symptomName, symptomTypes } from '@/entities/symptom'
import { stampOf } from '@/shared/entries'
import { t } from '@/shared/i18n'
import { sortBy, stampDay, stampTime, type Stamp } from '@/shared/lib'
import type { RecordKind, Records, Stored } from '@/shared/records'
import { toCsv, type Cell } from './csv'

const WHEN = ['date', 'time', 'zone'] as const

const COLUMNS = {
  doses: ['dueDate', 'dueTime', 'medication', 'dose', 'amount', 'unit', 'status', 'takenDate', 'takenTime', 'zone'],
  symptoms: [...WHEN, 'symptom', 'severity', 'notes'],
  measurements: [...WHEN, 'measurement', 'value', 'lowerNumber', 'unit', 'entered', 'notes'],
  results: ['date', 'test', 'sign', 'value', 'words', 'unit', 'flag', 'rangeFrom', 'rangeTo', 'notes'],
  counts: [...WHEN, 'count', 'times', 'notes'],
  appointments: ['date', 'time', 'appointment', 'kind', 'status', 'doctor', 'course', 'place', 'preparation', 'notes'],
} as const

type Sheet = keyof typeof COLUMNS

/** By the clock where it happened. Format 1 kept no zone, so none is claimed for its records. */
function whenCells(stamp: Stamp | undefined): Cell[] {
  const minutes = Math.abs(stamp?.offset ?? 0)
  const clock = [Math.floor(minutes / 60), minutes % 60].map(part => String(part).padStart(2, '0')).join(':')
  const zone = stamp?.offset === undefined ? undefined : `UTC${stamp.offset < 0 ? '-' : '+'}${clock}`
  return [stamp && stampDay(stamp), stamp && stampTime(stamp), zone]
}

async function readRows(records: Records): Promise<Record<Sheet, Cell[][]>> {
  const namesOf = <T extends Stored>(kind: RecordKind<T>, nameOf: (record: T) => string) =>
    new Map(records.all(kind).map(record => [record.id, nameOf(record)]))
  const symptomNames = namesOf(symptomTypes, symptomName)
  const counterNames = namesOf(counters, counterName)
  const sessions = records.all(appointments).flatMap(booked => booked.sessions.map(session => ({ booked, session })))
  const doses = sortBy(await records.readLog(doseLog, {}), ({ day, answers, taken }) =>
    [day, answers?.time ?? (taken && stampTime(taken))].join(),
  )

  return {
    doses: doses.map(({ day, answers, medicationId, amount, taken }) => [
      ...[day, answers?.time, records.get(medications, medicationId)?.name, formatAmount(amount)],
      ...[amount.upTo || amount.combinedWith ? undefined : amount.value, unitName(amount)],
      t(taken ? 'spreadsheets.taken' : 'spreadsheets.skipped'),
      ...whenCells(taken),
    ]),
    symptoms: (await records.readLog(symptomEntries, {})).map(entry => [
      ...whenCells(stampOf(entry)),
      ...[symptomNames.get(entry.symptomTypeId), entry.severity, entry.notes],
    ]),
    measurements: (await records.readLog(measurements, {})).map(entry => {
      const { value, unit } = entry.unit === 'st' ? convert(entry, 'lb') : entry
      const reading = [value, entry.diastolic, unitLabel(unit), formatReading(entry).replaceAll('\u00a0', ' ')]
      return [...whenCells(stampOf(entry)), measureName(entry.measure), ...reading, entry.notes]
    }),
    results: (await records.readLog(labResults, {})).map(
      ({ day, testId, reportId, sign, digits, words, unit, flag }) => {
        const test = records.get(labTests, testId)
        const range = test && digits ? rangeIn(test, unit) : undefined
        const [value, low, high] = [digits, range?.low, range?.high].map(each => each && formatDigits(each))
        return [
          day,
          test && testName(test),
          sign,
          value,
          words,
          unit,
          flag,
          low,
          high,
          records.get(labReports, reportId)?.notes,
        ]
      },
    ),
    counts: (await records.readLog(countEntries, {})).map(entry => [
      ...whenCells(stampOf(entry)),
      ...[counterNames.get(entry.counterId), entry.times, entry.notes],
    ]),
    appointments: sortBy(sessions, ({ session }) => sessionOrder(session)).map(({ booked, session }) => [
      ...[session.day, session.time, appointmentName(booked), t(`appointments.kind.${booked.kind}`)],
      t(session.cancelled ? 'spreadsheets.cancelled' : 'spreadsheets.booked'),
      ...[records.get(doctors, booked.doctorId)?.name, records.get(courses, booked.courseId)?.name],
      ...[booked.location, booked.preparation, booked.notes],
    ]),
  }
}

/** A CSV file for each kind of record, oldest first. `isWhole` is false when some records could not be read. */
export async function buildSpreadsheets(records: Records) {
  const rows = await readRows(records)
  const files = (Object.keys(COLUMNS) as Sheet[]).map(sheet => ({
    fileName: `${t(`spreadsheets.file.${sheet}`)}.csv`,
    text: toCsv([COLUMNS[sheet].map(column => t(`spreadsheets.column.${column}`)), ...rows[sheet]]),
  }))
  return { files, isWhole: records.status.getState().damage.length === 0 }
}
