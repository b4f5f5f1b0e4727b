import { symptomEntries, symptomTypes } from '@/entities/symptom'
import { countOf, isoOf } from '@/shared/lib'
import { useAll, useRecords, useServices } from '@/shared/records'
import { Banner, Button } from '@/shared/ui'

/** The ids of symptoms that damage took, while their entries stayed sound. */
export function useNamelessIds(): string[] {
  const known = new Set(useAll(symptomTypes).map(({ id }) => id))
  return useRecords()
    .parentIds(symptomEntries)
    .filter(id => !known.has(id))
}

export function NamelessEntries({ ids }: { ids: string[] }) {
  const { records, device } = useServices()

  const handleRecover = () =>
    records.change(change => {
      for (const id of ids) {
        const name = `Unnamed symptom ${change.all(symptomTypes).length + 1}`
        change.put(symptomTypes, { id, name, inCheckIn: false, createdAt: isoOf(device.clock.now()) })
      }
    })

  return (
    <Banner
      title={`The names of ${countOf(ids.length, 'symptom')} could not be read`}
      message='Their entries are safe. You can list them and name them again.'
    >
      <Button label='List them' onPress={handleRecover} />
    </Banner>
  )
}
