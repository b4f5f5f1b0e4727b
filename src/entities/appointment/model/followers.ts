interface Prescribed {
  prescriptions: readonly { lines: readonly { days: { kind: string; appointmentId?: string } }[] }[]
}

/** True for a medication that is, or once was, taken on the days of the appointment. */
export function followsAppointment({ prescriptions }: Prescribed, appointmentId: string): boolean {
  return prescriptions.some(({ lines }) => lines.some(({ days }) => days.appointmentId === appointmentId))
}
