import { t } from '@/shared/i18n'
import { ListRow, useOpenLink } from '@/shared/ui'
import type { Doctor } from '../model/doctor'

/** Draws nothing for a doctor with no number. */
export function CallRow({ doctor: { name, phone } }: { doctor: Doctor }) {
  const { dial } = useOpenLink()
  return phone ? (
    <ListRow
      icon='phone'
      label={phone}
      aria-label={t('doctors.call', { name, phone })}
      trailing={null}
      onPress={() => dial(phone)}
    />
  ) : null
}
