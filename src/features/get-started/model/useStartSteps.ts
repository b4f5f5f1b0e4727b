import { appointments } from '@/entities/appointment'
import { carePlan } from '@/entities/care-plan'
import { useGuideList } from '@/entities/guide'
import { questions } from '@/entities/question'
import type { Hue } from '@/shared/appearance'
import { t } from '@/shared/i18n'
import { useFromKind, useRecords, useSingle, type RecordKind } from '@/shared/records'
import { useRouter } from '@/shared/routes'
import type { IconName } from '@/shared/ui'

export interface StartStep {
  label: string
  icon: IconName
  hue: Hue
  done: boolean
  open(): void
}

/** Known from the keys alone, so nothing is read for it. */
function useHasAny(kind: RecordKind): boolean {
  const records = useRecords()
  return useFromKind(kind, () => records.partNames(kind).length > 0)
}

/** A step is done when its record exists, however it came to be there. */
export function useStartSteps(): StartStep[] {
  const router = useRouter()
  const { diagnosis, guideId, dayPhone, afterHoursPhone } = useSingle(carePlan)
  const guide = useGuideList().byId.get(guideId ?? '')

  return [
    {
      label: t(guide ? 'start.guide' : 'start.diagnosis'),
      icon: 'clipboard',
      hue: 'teal',
      done: Boolean(diagnosis ?? guide),
      open: () => (guide ? router.navigate('GuideDetail', { guideId: guide.id }) : router.navigate('CarePlanEdit')),
    },
    {
      label: t('start.numbers'),
      icon: 'phone',
      hue: 'plum',
      done: Boolean(dayPhone ?? afterHoursPhone),
      open: () => router.navigate('TeamEdit'),
    },
    {
      label: t('start.appointment'),
      icon: 'calendar',
      hue: 'blue',
      done: useHasAny(appointments),
      open: () => router.navigate('AppointmentEdit', {}),
    },
    {
      label: t('start.questions'),
      icon: 'help-circle',
      hue: 'violet',
      done: useHasAny(questions),
      open: () => router.navigate('SuggestedQuestions'),
    },
  ]
}
