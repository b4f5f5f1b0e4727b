import { APPOINTMENT_LOOKS, appointmentName, appointments, describeDates } from '@/entities/appointment'
import { useRecord } from '@/shared/records'
import { HeroCard, Page } from '@/shared/ui'

export function AppointmentScreen({ route }: { route: { params: { id?: string; day?: string } } }) {
  const appointment = useRecord(appointments, route.params.id)
  return (
    appointment && (
      <Page>
        <HeroCard
          icon={APPOINTMENT_LOOKS[appointment.kind].icon}
          title={appointmentName(appointment)}
          subtitle={describeDates(appointment)}
        />
      </Page>
    )
  )
}
