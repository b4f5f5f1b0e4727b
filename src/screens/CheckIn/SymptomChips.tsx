import { suggestsFever, symptomName, symptomNames, type SymptomType } from '@/entities/symptom'
import { addToCheckIn, useFeverOffer } from '@/features/log-symptom'
import { t } from '@/shared/i18n'
import { useServices } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { Chip, Row } from '@/shared/ui'

/** Past symptoms and common ones, each a tap from joining the check-in. */
export function SymptomChips({ types }: { types: readonly SymptomType[] }) {
  const services = useServices()
  const router = useRouter()
  const offerForFever = useFeverOffer()
  const asked = new Set(types.filter(({ inCheckIn }) => inCheckIn).map(symptomName))

  const handleAdd = (name: string) =>
    addToCheckIn(services, name).finally(() => suggestsFever(name) && offerForFever('push'))

  return (
    <Row wrap>
      {symptomNames
        .suggest(types)
        .filter(name => !asked.has(name))
        .map(name => (
          <Chip key={name} label={name} onPress={() => handleAdd(name)} />
        ))}
      <Chip icon='edit-2' label={t('symptoms.somethingElse')} onPress={() => router.navigate('SymptomEntryEdit', {})} />
    </Row>
  )
}
