import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  MAX_SEVERITY,
  suggestsFever,
  symptomEntries,
  symptomName,
  type SymptomEntry,
  type SymptomType,
} from '@/entities/symptom'
import { answerInReach, FeverOffer, type CheckIn } from '@/features/log-symptom'
import { SIZE, SPACE } from '@/shared/appearance'
import { useNow, useTextRoom } from '@/shared/device'
import { dayOfEntry, happenedBy, stampOf } from '@/shared/entries'
import { t } from '@/shared/i18n'
import { dayOf, formatStampTime, instantsOf, lastDays, numbersFrom } from '@/shared/lib'
import { useLog } from '@/shared/records'
import { Row, SegmentGrid, Stack, Text, useDialogs, useToast } from '@/shared/ui'
import { LoggedToday } from './LoggedToday'

const WIDTH_FOR_SIX = 370

export const SeverityButtons = memo(function SeverityButtons({
  type,
  checkIn,
}: {
  type: SymptomType
  checkIn: CheckIn
}) {
  const toast = useToast()
  const { ask } = useDialogs()
  const { width, cramped } = useTextRoom()
  const now = useNow()
  const today = dayOf(now)
  const entries = useLog(symptomEntries, { parentIds: [type.id], from: instantsOf(lastDays(2, today)).from }) ?? []
  const answer = answerInReach(entries, now)
  const ofToday = happenedBy(entries, now).filter(entry => entry === answer || dayOfEntry(entry) === today)
  const name = symptomName(type)

  async function handlePress(severity: number) {
    const askAbout = (earlier: SymptomEntry) =>
      ask(
        {
          title: t('symptoms.correctOrAdd'),
          message: t('symptoms.loggedAt', {
            name,
            severity: earlier.severity,
            time: formatStampTime(stampOf(earlier)),
          }),
        },
        [
          { value: 'correct', label: t('symptoms.correctTo', { severity }) },
          { value: 'add', label: t('symptoms.keepBoth') },
        ],
      )
    const logged = await checkIn.log(type.id, severity, askAbout)
    const was = logged?.corrected?.severity ?? severity
    if (logged) {
      const saved = t('symptoms.answerSaved', { name, severity })
      toast.show(was === severity ? saved : t('symptoms.answerCorrected', { name, severity, was }), logged.undo)
    }
  }

  return (
    <Stack gap='sm' testID='check-in'>
      <View>
        <Row wrap={cramped} style={[styles.heading, !cramped && styles.close]}>
          <Text role='heading' variant='heading' color='brand'>
            {name}
          </Text>
          <LoggedToday name={name} entries={ofToday} />
        </Row>
        <SegmentGrid
          label={name}
          options={numbersFrom(0, MAX_SEVERITY).map(severity => ({
            value: severity,
            label: String(severity),
            spoken: t('symptoms.answer', { name, severity }),
          }))}
          columns={cramped || width < WIDTH_FOR_SIX ? 4 : 6}
          chosen={answer ? [answer.severity] : []}
          onPress={handlePress}
        />
      </View>
      {ofToday.some(({ severity }) => severity > 0) && suggestsFever(name) && <FeverOffer />}
    </Stack>
  )
})

const styles = StyleSheet.create({
  heading: { minHeight: SIZE.touch, justifyContent: 'space-between' },
  close: { marginTop: -SPACE.sm },
})
