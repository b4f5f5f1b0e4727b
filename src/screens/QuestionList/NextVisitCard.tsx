import { appointmentName, describeWhen } from '@/entities/appointment'
import { doctors } from '@/entities/doctor'
import type { VisitAhead } from '@/features/hold-visit'
import { useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { joinParts } from '@/shared/lib'
import { useRecord } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { Button, Columns, HeroCard } from '@/shared/ui'

export function NextVisitCard({ doctorId, booking, begun, toAsk }: VisitAhead & { toAsk: number }) {
  const router = useRouter()
  const today = useToday()
  const doctor = useRecord(doctors, doctorId)
  const when = booking?.session ?? begun
  const occasion = booking && booking.appointment.kind !== 'visit' && appointmentName(booking.appointment)
  return (
    doctor && (
      <HeroCard
        icon={booking ? 'calendar' : 'edit-3'}
        eyebrow={joinParts([t(booking ? 'visits.next' : 'visits.unfinished'), occasion])}
        title={doctor.name}
        subtitle={joinParts([when && describeWhen(when, today), t('visits.toAsk', { count: toAsk })], '\n')}
      >
        <Columns fitted>
          {when && when.day >= today && (
            <Button
              look='outlined'
              label={t('visits.sheet')}
              onPress={() => router.navigate('VisitSheet', { doctorId })}
            />
          )}
          <Button
            label={t(begun ? 'visits.continue' : 'visits.start')}
            onPress={() => router.navigate('VisitMode', { doctorId, id: begun?.id })}
          />
        </Columns>
      </HeroCard>
    )
  )
}
