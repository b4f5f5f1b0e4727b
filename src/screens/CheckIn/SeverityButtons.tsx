import { useStore } from 'zustand'
import { describeSeverity, MAX_SEVERITY, type SymptomType } from '@/entities/symptom'
import { correctable, type CheckIn } from '@/features/log-symptom'
import { useNow, useTextRoom } from '@/shared/device'
import { numbersFrom } from '@/shared/lib'
import { Section, SegmentGrid, useToast } from '@/shared/ui'

const WIDTH_FOR_SIX = 370

export function SeverityButtons({ type: { id, name }, checkIn }: { type: SymptomType; checkIn: CheckIn }) {
  const toast = useToast()
  const { width, cramped } = useTextRoom()
  const entry = correctable(
    useStore(checkIn.latest, latest => latest[id]),
    useNow(),
  )
  const spoken = (severity: number) => `${name} ${describeSeverity({ severity })}`

  return (
    <Section title={name}>
      <SegmentGrid
        label={name}
        options={numbersFrom(0, MAX_SEVERITY).map(value => ({ value, label: String(value), spoken: spoken(value) }))}
        columns={cramped || width < WIDTH_FOR_SIX ? 4 : 6}
        chosen={entry ? [entry.severity] : []}
        onPress={async severity => toast.show(`${spoken(severity)} saved`, await checkIn.log(id, severity))}
      />
    </Section>
  )
}
