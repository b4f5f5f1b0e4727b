import { memo } from 'react'
import { useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { addDays } from '@/shared/lib'
import { useRouter } from '@/shared/routes'
import { Button, Columns, Note, Section } from '@/shared/ui'
import { shortAgenda } from '../model/agenda'
import { useAgenda } from '../model/useAgenda'
import { AgendaCard } from './AgendaCard'
import { WeekStrip } from './WeekStrip'

/** It grows with the treatment: one button, then one card, then the week. */
export const ComingUp = memo(function ComingUp() {
  const router = useRouter()
  const today = useToday()
  const { sources, items: week } = useAgenda({ from: today, to: addDays(today, 6) })
  const agenda = shortAgenda(sources, week, today)
  const busy = agenda.length > 1 || week.length > 1
  const openMonth = () => router.navigate('AppointmentMonth', {})
  const add = (
    <Button
      look='outlined'
      icon='plus'
      label={t('appointments.add')}
      onPress={() => router.navigate('AppointmentEdit', {})}
    />
  )

  if (
    agenda.length + week.length + sources.appointments.length + sources.timelines.length + sources.followUps.length ===
    0
  ) {
    return add
  }
  return (
    <Section title={t('appointments.comingUp')}>
      {busy && <WeekStrip today={today} items={week} onPress={openMonth} />}
      {agenda.map(item => (
        <AgendaCard key={item.id} item={item} dated />
      ))}
      <Note variant='body'>{agenda.length === 0 && t('appointments.nothingAhead')}</Note>
      <Columns fitted>
        {add}
        {!busy && <Button look='plain' label={t('appointments.seeMonth')} onPress={openMonth} />}
      </Columns>
    </Section>
  )
})
