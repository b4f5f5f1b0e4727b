import { milestonesOf, type Milestone, type Plan } from '@/entities/medication'
import { amendMedication } from '@/features/edit-medication'
import { t } from '@/shared/i18n'
import { useServices } from '@/shared/records'
import { DatedList, useDialogs, useToast } from '@/shared/ui'

export function Changes({ plan, today }: { plan: Plan; today: string }) {
  const services = useServices()
  const toast = useToast()
  const { confirm } = useDialogs()

  const removalOf = ({ without }: Milestone) =>
    without &&
    (async () => {
      if (
        await confirm({
          title: t('medications.removeChange'),
          message: t('medications.removeChangeMessage'),
          yes: t('common.remove'),
          danger: true,
        })
      ) {
        await amendMedication(services, without)
        toast.show(t('medications.changeRemoved'))
      }
    })

  const items = milestonesOf(plan).map(milestone => ({ ...milestone, onRemove: removalOf(milestone) }))
  // The schedule's own sentences already give its first and last days, and each step.
  const coming = items.filter(({ day, kind }) => day > today && !['start', 'step', 'stop'].includes(kind))
  const past = items.filter(({ day }) => day <= today).reverse()
  return (
    <>
      <DatedList title={t('medications.comingChanges')} items={coming} />
      <DatedList title={t('medications.changesSoFar')} items={past.some(({ kind }) => kind !== 'start') ? past : []} />
    </>
  )
}
