import { readAmount, type Amount, type DoseUnit } from '@/entities/medication'
import { t } from '@/shared/i18n'
import { typed } from '@/shared/lib'

/** What was taken is one amount, never a range. */
export const amountRule = (unit: DoseUnit) =>
  typed.read<Amount>(text => {
    const read = text.trim() ? readAmount(text, unit) : { problem: t('doses.enterAmount') }
    return 'value' in read && read.value.upTo ? { problem: t('doses.oneAmount') } : read
  })
