import { carePlan } from '@/entities/care-plan'
import type { Seeding } from './seeding'

// The numbers are from ranges kept for fiction.
export function addCarePlan({ change, day }: Seeding) {
  change.patchSingle(carePlan, {
    patientName: 'Sample patient',
    birthDate: '1961-06-14',
    spokenLanguage: 'English',
    diagnosis: 'Colon cancer',
    guideId: 'colon',
    stage: 'III',
    diagnosedOn: day(-118),
    biomarkers: 'Mismatch repair intact',
    allergies: 'Penicillin (rash)',
    implants: 'Port, right side of the chest',
    hospitalNumber: 'S-204 518',
    goals: 'To lower the chance that it comes back after surgery.',
    priorities: 'Keeping the feeling in my fingers, for the piano. Being at the family wedding in autumn.',
    dayPhone: '020 7946 0110',
    afterHoursPhone: '020 7946 0111',
    contactName: 'Sam, partner',
    contactPhone: '07700 900123',
    instructions: 'Sample text: your own team’s instructions go here, in their words.',
  })
}
