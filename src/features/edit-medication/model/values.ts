import * as z from 'zod'
import { amountToText, prescriptionOn, sameUnit, unitName, type Plan, type Prescription } from '@/entities/medication'
import { numberToText } from '@/shared/lib'
import { BLANK_LINE, lineValues, lineValuesSchema } from './lineValues'

/** The form as typed. It has a schema because a draft of it is stored. */
export const valuesSchema = z.object({
  name: z.string(),
  courseId: z.string().optional(),
  lines: z.array(lineValuesSchema),
  instructions: z.string(),
  hoursApart: z.string(),
  mostDoses: z.string(),
  mostAmount: z.string(),
  purpose: z.string(),
  cancerTreatment: z.boolean(),
  atClinic: z.boolean(),
  doctorId: z.string().optional(),
  startDate: z.string().optional(),
  stopDate: z.string().optional(),
  notes: z.string(),
  photoUris: z.array(z.string()),
})

export type MedicationValues = z.infer<typeof valuesSchema>

function prescriptionValues({ lines = [], instructions = '', limits = {} }: Partial<Prescription>) {
  const { hoursApart, mostDoses, mostAmount } = limits
  const usual = lines.find(({ days }) => days.kind === 'asNeeded')?.doses[0]?.amount
  const otherUnit = mostAmount && usual && !sameUnit(mostAmount, usual) ? ` ${unitName(mostAmount)}` : ''
  return {
    lines: lines.map(lineValues),
    instructions,
    hoursApart: hoursApart ? numberToText(hoursApart) : '',
    mostDoses: String(mostDoses ?? ''),
    mostAmount: mostAmount ? amountToText(mostAmount) + otherUnit : '',
  }
}

export function blankValues(courseId?: string): MedicationValues {
  return {
    name: '',
    courseId,
    ...prescriptionValues({}),
    lines: [courseId ? { ...BLANK_LINE, often: 'cycle' } : BLANK_LINE],
    purpose: '',
    cancerTreatment: false,
    atClinic: false,
    notes: '',
    photoUris: [],
  }
}

/** The form shows the prescription that applies today. */
export function medicationValues(plan: Plan, today: string): MedicationValues {
  const { name, courseId, doctorId, startDate, stopDate, photoUris } = plan.medication
  const { purpose = '', notes = '', cancerTreatment = false, atClinic = false } = plan.medication
  const prescribed = prescriptionValues(prescriptionOn(plan, today))
  return {
    name,
    courseId,
    ...prescribed,
    purpose,
    cancerTreatment,
    atClinic,
    doctorId,
    startDate,
    stopDate,
    notes,
    photoUris,
  }
}
