import { useEffect, useEffectEvent, useState } from 'react'
import { fold, newId, sortBy } from '@/shared/lib'
import { useAll } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { PickerField, type FieldProps, type Option } from '@/shared/ui'
import { doctors } from '../model/doctor'

export function DoctorField({ onChange, ...field }: FieldProps<string | undefined>) {
  const router = useRouter()
  const all = useAll(doctors)
  // The id that a doctor added from here will have, so that the field can take it on return.
  const [nextId, setNextId] = useState(newId)
  const added = all.some(({ id }) => id === nextId)

  const takeAdded = useEffectEvent(() => {
    onChange(nextId)
    setNextId(newId())
  })
  useEffect(() => {
    if (added) {
      takeAdded()
    }
  }, [added])

  const options: Option<string | undefined>[] = [
    { value: undefined, label: 'No doctor' },
    ...sortBy(all, ({ name }) => fold(name)).map(({ id, name, specialty }) => ({
      value: id,
      label: name,
      detail: specialty,
    })),
    { value: nextId, label: 'Add doctor', icon: 'plus' },
  ]

  return (
    <PickerField
      {...field}
      options={options}
      onChange={id => (id === nextId ? router.push('DoctorEdit', { id }) : onChange(id))}
    />
  )
}
