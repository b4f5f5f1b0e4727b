import type { Form } from '@/shared/forms'
import { BLANK_LINE, type LineValues } from '../model/lineValues'
import type { MedicationValues } from '../model/values'

export type DosingForm = Pick<Form<MedicationValues>, 'values' | 'errors' | 'field'> & {
  set(values: (current: MedicationValues) => Partial<MedicationValues>): void
}

/** One line of the form, as a form of its own. */
export function lineForm(form: DosingForm, index: number) {
  const values = form.values.lines[index] ?? BLANK_LINE
  const errorAt = (path: string) => form.errors[`lines.${index}.${path}`]
  const set = (changed: Partial<LineValues>) =>
    form.set(({ lines }) => ({ lines: lines.map((line, at) => (at === index ? { ...line, ...changed } : line)) }))
  return {
    index,
    inCourse: form.values.courseId !== undefined,
    values,
    set,
    errorAt,
    field: <Name extends keyof LineValues>(name: Name) => ({
      value: values[name],
      error: errorAt(name),
      onChange: (value: LineValues[Name]) => set({ [name]: value }),
    }),
  }
}

export type LineForm = ReturnType<typeof lineForm>
