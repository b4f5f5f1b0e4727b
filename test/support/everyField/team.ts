import { day } from './dates'

export const TEAM_FIELDS = {
  carePlan: [
    {
      id: 'plan',
      ...Object.fromEntries(
        [
          'patientName',
          'spokenLanguage',
          'implants',
          'contactName',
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
      birthDate: day,
      contactPhone: '555 0103',
      diagnosedOn: day,
      dayPhone: '555 0101',
      afterHoursPhone: '555 0102',
      feverThreshold: { value: 37.5, unit: '°C' },
      lastTreatmentDay: day,
    },
  ],
}
