import { loosePhotos } from '@/shared/photos'

export const emptyModel = () => ({ doctors: {}, medications: {}, doses: {}, symptoms: {}, entries: {}, questions: {} })

const keyed = (list, entryOf) => Object.fromEntries(list.map(entryOf))

/** What the records hold, in the model's plain shape. Throws on a dangling link, a double, or a lost or stray photo. */
export async function observe(records, photoFiles) {
  const data = {}
  for (const kind of records.kinds) {
    data[kind.key] = await records.read(kind)
  }
  const exists = (kindKey, id) => data[kindKey].some(record => record.id === id)

  const faults = records.kinds.flatMap(({ key, links = {}, parentKey, parentOf }) =>
    data[key].flatMap((record, index, all) => {
      const targets = Object.entries(links).flatMap(([field, kindKey]) =>
        [record[field] ?? []].flat().map(id => [kindKey, id]),
      )
      const dangling = [...targets, ...(parentKey ? [[parentKey, parentOf(record)]] : [])].filter(
        target => !exists(...target),
      )
      const double = all.findIndex(({ id }) => id === record.id) < index
      return [
        ...dangling.map(target => `${key} points to no ${target[0]}`),
        ...(double ? [`${key} holds one twice`] : []),
      ]
    }),
  )
  const needed = data.medications.flatMap(({ photoUris }) => photoUris)
  const lost = needed.filter(path => !photoFiles.has(path))
  const stray = [...photoFiles.keys()].filter(path => !needed.includes(path) && !exists(loosePhotos.key, path))
  expect([...faults, ...lost, ...stray, ...records.status.getState().damage]).toEqual([])

  const nameOf = id => data.symptomTypes.find(type => type.id === id).name
  return {
    doctors: keyed(data.doctors, ({ id, name }) => [id, name]),
    medications: keyed(data.medications, ({ id, name, doctorId, photoUris }) => [
      id,
      { name, doctorId, photos: photoUris.length },
    ]),
    doses: keyed(data.doses, ({ taken, medicationId }) => [taken.at, medicationId]),
    symptoms: keyed(data.symptomTypes, ({ name }) => [name, true]),
    entries: keyed(data.symptomEntries, entry => [
      entry.recordedAt,
      { name: nameOf(entry.symptomTypeId), severity: entry.severity },
    ]),
    questions: keyed(data.questions, ({ id, text, doctorId, answer, ...links }) => [
      id,
      {
        text,
        doctorId,
        answer,
        symptom: links.linkedSymptomTypeIds.map(nameOf)[0],
        medicationId: links.linkedMedicationIds[0],
      },
    ]),
  }
}
