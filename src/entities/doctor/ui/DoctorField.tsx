import { useAddedRecord } from '@/shared/forms'
import { t } from '@/shared/i18n'
import { fold, sortBy } from '@/shared/lib'
import { useAll } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { PickerField, type FieldProps, type Option } from '@/shared/ui'
import { doctors } from '../model/doctor'

export function DoctorField({
  onChange,
  withoutNext,
  ...field
}: FieldProps<string | undefined> & { withoutNext?: boolean }) {
  const router = useRouter()
  const nextId = useAddedRecord(doctors, onChange)
  const all = sortBy(useAll(doctors), ({ name }) => fold(name))
  const options: Option<string | undefined>[] = [
    { value: undefined, label: t('doctors.none') },
    ...all.map(({ id, name, specialty }) => ({ value: id, label: name, detail: specialty })),
    { value: nextId, label: t('doctors.add'), icon: 'plus' },
  ]

  return (
    <PickerField
      {...field}
      options={options}
      onChange={id => (id === nextId ? router.push('DoctorEdit', { id, withoutNext }) : onChange(id))}
    />
  )
}
