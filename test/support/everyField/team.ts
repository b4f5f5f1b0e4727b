import { day } from './dates'

export const TEAM_FIELDS = {
  carePlan: [
    {
      id: 'plan',
      ...Object.fromEntries(
        [
          'patientName',
          'diagnosis',
          'stage',
          'biomarkers',
          'allergies',
          'hospitalNumber',
          'goals',
          'priorities',
          'lastingEffects',
          'instructions',
        ].map(field => [field, `Private ${field}`]),
      ),
      guideId: 'colon',
      diagnosedOn: day,
      dayPhone: '555 0101',
      afterHoursPhone: '555 0102',
      feverThreshold: { value: 37.5, unit: '°C' },
      lastTreatmentDay: day,
    },
  ],
}
