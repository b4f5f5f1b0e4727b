import { doseLog, doseRows, isStopped, usePlans } from '@/entities/medication'
import { doseGroups, GroupCard } from '@/features/take-dose'
import { useNow } from '@/shared/device'
import { t } from '@/shared/i18n'
import { dayOf, formatNearDay, formatTime } from '@/shared/lib'
import { useLog } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { Banner, Button, Note, Page, Section } from '@/shared/ui'

/** The doses of the time that a notification rang for, as the plan has them now. */
export function DueDosesScreen({ route: { params }, navigation }: ScreenProps<'DueDoses'>) {
  const { day, time, notLogged } = params
  const now = useNow()
  const range = { from: day, to: day }
  const plans = usePlans().filter(plan => !plan.medication.atClinic && !isStopped(plan, day))
  const logs = useLog(doseLog, { parentIds: plans.map(({ id }) => id), ...range })
  const rows = logs && plans.flatMap(plan => doseRows(plan, logs, range)).filter(({ slot }) => slot?.time === time)

  return (
    <Page>
      {notLogged && !rows?.some(({ logged }) => logged) && (
        <Banner urgent title={t('reminders.notLogged')} message={t(`reminders.notLoggedBecause.${notLogged}`)} />
      )}
      <Section title={formatNearDay(day, dayOf(now))}>
        {doseGroups(rows ?? []).map(group => (
          <GroupCard key={group.id} group={group} now={now} />
        ))}
        {rows?.length === 0 && <Note variant='body'>{t('reminders.noDosesAt', { time: formatTime(time) })}</Note>}
      </Section>
      <Button
        look='outlined'
        label={t('reminders.allOfToday')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Medications' })}
      />
    </Page>
  )
}
