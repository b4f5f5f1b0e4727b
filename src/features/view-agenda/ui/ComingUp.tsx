import { memo } from 'react'
import { StyleSheet } from 'react-native'
import { SPACE } from '@/shared/appearance'
import { useToday } from '@/shared/device'
import { t } from '@/shared/i18n'
import { addDays } from '@/shared/lib'
import { useRouter } from '@/shared/routes'
import { Button, Note, Row, Stack, Text } from '@/shared/ui'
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
  const busy =
    agenda.length > 1 ||
    week.length > 1 ||
    agenda.some(item => item.type === 'booking' && item.booking.appointment.repeat)
  const openMonth = () => router.navigate('AppointmentMonth', {})
  const add = {
    icon: 'plus',
    label: t('appointments.add'),
    onPress: () => router.navigate('AppointmentEdit', {}),
  } as const

  if (week.length + sources.appointments.length + sources.timelines.length + sources.followUps.length === 0) {
    return <Button look='outlined' {...add} />
  }
  return (
    <Stack gap='sm' testID='coming-up'>
      <Row wrap style={styles.heading}>
        <Text role='heading' variant='heading'>
          {t('appointments.comingUp')}
        </Text>
        <Button look='plain' {...add} style={styles.add} />
      </Row>
      {busy && <WeekStrip today={today} items={week} onPress={openMonth} />}
      {agenda.map(item => (
        <AgendaCard key={item.id} item={item} dated />
      ))}
      <Note variant='body'>{agenda.length === 0 && t('appointments.nothingAhead')}</Note>
      {!busy && <Button look='plain' icon='calendar' label={t('appointments.seeMonth')} onPress={openMonth} />}
    </Stack>
  )
})

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
  add: { paddingHorizontal: SPACE.xs },
})
