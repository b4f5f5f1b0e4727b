import { useFormik, type FormikErrors } from 'formik'
import { startTransition, use, useRef, useState } from 'react'
import type * as z from 'zod'
import { useDevice } from '@/shared/device'
import { RedrawsContext } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import { useLeaveGuard } from './useLeaveGuard'

/** A save quicker than this closes the form before it need look busy. */
const BUSY_AFTER_MS = 200

interface FormOptions<Values, Clean, Saved> {
  initial: Values
  /** Unsaved values to start from. */
  draft?: Values
  /** False for a form whose typing is not worth a question on leaving. */
  guarded?: boolean
  /** Given the values too, so that a rule between fields shows its error along with the rest. */
  rules(context: { values: Values; now: number }): z.ZodType<Clean>
  /** Gives nothing when the user backs out. */
  save(clean: Clean): Promise<Saved | undefined>
}

export interface FormControls<Saved> {
  dirty: boolean
  saving: boolean
  /** Counts the times that errors stopped a save. */
  failedChecks: number
  /** Shows any errors, and says whether there were none. */
  check(): Promise<boolean>
  /** Saves and stays. Gives nothing when the form has errors. */
  store(): Promise<Saved | undefined>
  /** Closes the screen without asking. */
  leave(navigate?: () => void): void
}

export interface Form<Values, Saved = object> extends FormControls<Saved> {
  values: Values
  /** By field. One inside a list is also under its path, such as `lines.0.amount`. */
  errors: Partial<Record<keyof Values | `${string}.${string}`, string>>
  field<Name extends keyof Values>(
    name: Name,
  ): { value: Values[Name]; error: string | undefined; onChange(value: Values[Name]): void }
  set(values: Partial<Values> | ((current: Values) => Partial<Values>)): void
  /** Shows the form as busy, and holds any save back, until work that fills a field is done. */
  during(work: Promise<void>): Promise<void>
  /** Takes values that were saved from outside the form. */
  reload(values: Values): void
}

export function useForm<Values extends object, Clean, Saved extends object>({
  initial,
  draft,
  guarded = true,
  rules,
  save,
}: FormOptions<Values, Clean, Saved>): Form<Values, Saved> {
  const { clock } = useDevice()
  const router = useRouter()
  const [savedValues, setSavedValues] = useState(initial)
  const [failedChecks, setFailedChecks] = useState(0)
  const [slow, setSlow] = useState(false)
  const redraws = use(RedrawsContext)
  const [pending, setPending] = useState<Promise<void>>()
  // Ahead of formik's values, which wait for the next render.
  const latest = useRef(draft ?? initial)
  const read = (values: Values) => rules({ values, now: clock.now() }).safeParse(values)

  function errorsOf({ error }: z.ZodSafeParseResult<Clean>) {
    const issues = error?.issues ?? []
    const named = issues.flatMap(({ path, message }) => [path[0], path.join('.')].map(name => [name, message]))
    return Object.fromEntries(named.reverse()) as FormikErrors<Values>
  }

  const formik = useFormik({
    initialValues: draft ?? initial,
    validate: values => errorsOf(read(values)),
    onSubmit: store,
  })

  const { values } = formik
  const errors = formik.errors as Form<Values>['errors']
  const dirty = JSON.stringify(values) !== JSON.stringify(savedValues)
  const leaving = useLeaveGuard(guarded && dirty)
  const set: Form<Values>['set'] = changed => {
    latest.current = { ...latest.current, ...(typeof changed === 'function' ? changed(latest.current) : changed) }
    // Once errors have been shown, they follow the typing.
    formik.setValues(latest.current, failedChecks > 0)
  }

  async function check() {
    await pending?.catch(() => undefined)
    const outcome = read(latest.current)
    formik.setErrors(errorsOf(outcome))
    if (!outcome.success) {
      setFailedChecks(count => count + 1)
    }
    return { ...outcome, typed: latest.current }
  }

  async function store() {
    const outcome = !leaving.current && (await check())
    if (!outcome || !outcome.success) {
      return undefined
    }
    const timer = setTimeout(() => setSlow(true), BUSY_AFTER_MS)
    try {
      const saved = await redraws.holdDuring(save(outcome.data))
      // Most forms close now, so this drawing can wait.
      startTransition(() => setSavedValues(before => (saved ? outcome.typed : before)))
      return saved
    } finally {
      clearTimeout(timer)
      startTransition(() => setSlow(false))
    }
  }

  return {
    values,
    errors,
    dirty,
    failedChecks,
    saving: slow || pending !== undefined,
    set,
    check: async () => (await check()).success,
    field: name => ({
      value: values[name],
      error: errors[name],
      onChange: value => set(current => ({ ...current, [name]: value })),
    }),
    during(work) {
      setPending(work)
      return work.finally(() => setPending(undefined))
    },
    store,
    reload(next) {
      setSavedValues(next)
      set(next)
    },
    leave(navigate = router.goBack) {
      leaving.current = true
      if (router.isFocused()) {
        navigate()
      }
    },
  }
}
