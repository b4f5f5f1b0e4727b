import * as z from 'zod'
import { numberToText, typed } from '@/shared/lib'
import { DOSE_UNITS, MEDICATION_LIMITS, type Amount } from './medication'

export function amountValues(amount: Amount | undefined) {
  return {
    doseAmount: amount ? numberToText(amount.doseAmount) : '',
    doseUnit: amount?.doseUnit ?? 'mg',
    otherUnit: amount?.otherUnit ?? '',
  }
}

export type AmountValues = ReturnType<typeof amountValues>

export function amountRules({ doseUnit }: AmountValues) {
  return z.object({
    doseAmount: typed.positiveNumber(MEDICATION_LIMITS.amount, 'Enter the dose.'),
    doseUnit: z.enum(DOSE_UNITS),
    otherUnit: typed.when(doseUnit === 'other', typed.optionalText(MEDICATION_LIMITS.otherUnit)),
  })
}
