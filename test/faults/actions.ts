import { doctors } from '@/entities/doctor'
import { medications } from '@/entities/medication'
import { questions } from '@/entities/question'
import { symptomEntries, symptomTypes } from '@/entities/symptom'
import { pickBackup, readBackup, restoreBackup } from '@/features/back-up'
import { closeDraft, deleteMedication } from '@/features/edit-medication'
import { eraseAll } from '@/features/erase-all'
import { saveAnswer } from '@/features/hold-visit'
import { createCheckIn, mergeTypes, saveEntry } from '@/features/log-symptom'
import { deleteDoctor, saveDoctor } from '@/features/manage-doctor'
import { extraRow, logAsTaken } from '@/features/take-dose'
import { saveQuestion } from '@/features/write-question'
import { DAY, dayOf, isoOf } from '@/shared/lib'
import { storePhotos } from '@/shared/photos'
import { enterMedication, planFor } from '../support/actions'

const NAMES = ['Pain', 'Nausea', 'Fatigue']

const dropWhere = (map, matches) =>
  Object.keys(map).forEach(key => matches(map[key]) && Reflect.deleteProperty(map, key))
const repoint = (map, field, [from, to]) =>
  Object.values(map).forEach(item => item[field] === from && (item[field] = to))

/**
 * Each gives the app's real action, `run`, and what it should do to the model, `apply`; or nothing when the screen
 * would offer no such thing. `one` picks among what the user can see, and `text` is new at every step.
 */
export const ACTIONS = {
  saveDoctor: ({ services, text, n }) => ({
    run: () => saveDoctor(services, `doctor${n % 2}`, { name: text }),
    apply: model => (model.doctors[`doctor${n % 2}`] = text),
  }),

  deleteDoctor: ({ services, one }, doctor = one(doctors)) =>
    doctor && {
      run: () => deleteDoctor(services, doctor.id),
      apply(model) {
        Reflect.deleteProperty(model.doctors, doctor.id)
        repoint({ ...model.medications, ...model.questions }, 'doctorId', [doctor.id])
      },
    },

  saveMedication({ services, text, n, one }) {
    const id = `medication${n % 3}`
    const doctorId = one(doctors)?.id
    return {
      async run() {
        const photoUris = []
        const { uris } = await services.device.photos.pick('camera', 1)
        await storePhotos(services, uris.slice(0, n % 2), path => photoUris.push(path))
        await enterMedication(services, id, { name: text, doctorId, photoUris })
        await closeDraft(services, id)
      },
      apply: model => (model.medications[id] = { name: text, doctorId, photos: n % 2 }),
    }
  },

  deleteMedication: ({ services, one }, id = one(medications)?.id) =>
    id && {
      run: () => deleteMedication(services, id),
      apply(model) {
        Reflect.deleteProperty(model.medications, id)
        dropWhere(model.doses, medicationId => medicationId === id)
        repoint(model.questions, 'medicationId', [id])
      },
    },

  takeDose: ({ services, now, one }, medication = one(medications)) =>
    medication && {
      run: () => logAsTaken(services, [extraRow(planFor(services, medication.id), dayOf(now))], now),
      apply: model => (model.doses[isoOf(now)] = medication.id),
    },

  saveEntry({ services, text, n, now, one }) {
    const edited = n % 2 ? one(symptomEntries) : undefined
    const { recordedAt, ...entry } = {
      name: NAMES[n % 3],
      severity: n % 11,
      recordedAt: isoOf(now - (n % 5) * 20 * DAY),
    }
    return {
      run: () => saveEntry(services, edited?.id ?? text, { ...entry, recordedAt }),
      apply(model) {
        const former = model.entries[edited?.recordedAt]?.name
        Reflect.deleteProperty(model.entries, edited?.recordedAt)
        // Renaming a symptom's only entry takes the empty symptom with it, unless a question is about it.
        const users = [...Object.values(model.entries), ...Object.values(model.questions)]
        if (!users.some(({ name, symptom = name }) => symptom === former)) {
          Reflect.deleteProperty(model.symptoms, former)
        }
        model.symptoms[entry.name] = true
        model.entries[recordedAt] = entry
      },
    }
  },

  checkIn: ({ services, n, now, one }, type = one(symptomTypes)) =>
    type && {
      run: () => createCheckIn(services).log(type.id, n % 11, () => Promise.resolve('add')),
      apply: model => (model.entries[isoOf(now)] = { name: type.name, severity: n % 11 }),
    },

  openChart: ({ records, one }) => ({
    run: () => records.readLog(symptomEntries, { parentIds: [one(symptomTypes)?.id ?? ''] }),
    apply() {},
  }),

  deleteEntry: ({ records, one }, entry = one(symptomEntries)) =>
    entry && {
      run: () => records.remove(symptomEntries, entry),
      apply: model => Reflect.deleteProperty(model.entries, entry.recordedAt),
    },

  mergeSymptoms: ({ records }, [from, into] = records.all(symptomTypes)) =>
    into && {
      run: () => mergeTypes(records, from, into),
      apply(model) {
        Reflect.deleteProperty(model.symptoms, from.name)
        repoint(model.entries, 'name', [from.name, into.name])
        repoint(model.questions, 'symptom', [from.name, into.name])
      },
    },

  deleteSymptom: ({ records, one }, type = one(symptomTypes)) =>
    type && {
      run: () => records.remove(symptomTypes, type),
      apply(model) {
        Reflect.deleteProperty(model.symptoms, type.name)
        dropWhere(model.entries, ({ name }) => name === type.name)
        repoint(model.questions, 'symptom', [type.name])
      },
    },

  saveQuestion({ services, text, n, one }) {
    const id = `question${n % 3}`
    const [doctorId, medicationId, type] = [one(doctors)?.id, one(medications)?.id, one(symptomTypes)]
    const links = {
      linkedSymptomTypeIds: type ? [type.id] : [],
      linkedMedicationIds: medicationId ? [medicationId] : [],
    }
    return {
      run: () => saveQuestion(services, id, { text, doctorId, ...links, forNextAppointment: true }),
      apply: model => (model.questions[id] = { text, doctorId, medicationId, symptom: type?.name }),
    }
  },

  answerInVisit: ({ services, text, one }, doctor = one(doctors), id = one(questions)?.id) =>
    doctor &&
    id && {
      run: () => saveAnswer(services, { id: `visit-${doctor.id}`, doctorId: doctor.id }, { id, text }),
      apply: model => (model.questions[id].answer = text),
    },

  restore: ({ services, records, backedUp }) =>
    backedUp && {
      run: async () =>
        restoreBackup(services, await readBackup(await pickBackup(services.device.archive), '', records)),
      apply: model => Object.assign(model, JSON.parse(backedUp)),
    },

  // It may fail part-way and say so. The user then tries again.
  eraseAll: ({ services, n }) =>
    n % 3 === 0 && {
      retried: true,
      run: (current = services) => eraseAll(current),
      apply: model => Object.keys(model).forEach(key => (model[key] = {})),
    },
}
