import { symptomEntries, symptomTypes } from '@/entities/symptom'
import { listNameless } from '@/features/log-symptom'
import { t } from '@/shared/i18n'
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
  const services = useServices()
  return (
    <Banner title={t('symptoms.namesLost', { count: ids.length })} message={t('symptoms.namesLostMessage')}>
      <Button label={t('symptoms.listThem')} onPress={() => listNameless(services, ids)} />
    </Banner>
  )
}
