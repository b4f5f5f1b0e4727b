import { View } from 'react-native'
import type { DoseRow } from '@/entities/medication'
import { CORNER, SPACE, themedStyles } from '@/shared/appearance'
import { currentRegion, t } from '@/shared/i18n'
import { dayOf, formatBriefDay, formatTime, joinParts } from '@/shared/lib'
import { Icon, Note, Text, Touchable, type IconName } from '@/shared/ui'
import type { DoseGroup } from '../model/groups'
import { needsOnlyATick } from '../model/saveDoses'
import { DoseCard } from './DoseCard'
import { useDoseActions } from './useDoseActions'

const PARTS_OF_DAY: [from: string, icon: IconName][] = [
  ['00:00', 'moon'],
  ['05:00', 'sunrise'],
  ['11:00', 'sun'],
  ['17:00', 'sunset'],
  ['21:00', 'moon'],
]

function lookOf({ slot }: DoseRow): { icon?: IconName; label: string } {
  if (!slot) {
    return { icon: 'plus-circle', label: t('doses.extra') }
  }
  const { time, number } = slot
  return time
    ? { icon: PARTS_OF_DAY.findLast(([from]) => from <= time)?.[1], label: formatTime(time) }
    : { label: number > 1 ? t('doses.round', { number }) : t('doses.noTime') }
}

/** Doses that are taken together, with one tap for them all. */
export function GroupCard({ group, now }: { group: DoseGroup; now: number }) {
  const styles = useStyles()
  const { takeAll } = useDoseActions()
  const { rows } = group
  const [{ day, plan, slot }] = rows
  const { icon = 'pill', label } = lookOf(rows[0])
  const timeSize = currentRegion().uses24Hours ? 'strong' : 'label'
  const today = dayOf(now)
  const date = day < today && formatBriefDay(day, today, 'full')
  const clinic = slot && plan.medication.atClinic && t('doses.clinic')

  return (
    <DoseCard
      rows={rows}
      now={now}
      named
      renderSide={color => (
        <>
          {date ? (
            <Note variant='caption' color={color} centered>
              {date}
            </Note>
          ) : (
            <View style={styles.kind}>
              <Icon name={clinic ? 'drip' : icon} size={16} color={color} />
              <Note variant='caption' color={color}>
                {clinic}
              </Note>
            </View>
          )}
          <Text variant={slot?.time ? timeSize : 'caption'} centered>
            {label}
          </Text>
          {rows.filter(needsOnlyATick).length > 1 && (
            <Touchable
              aria-label={joinParts([t('doses.markAll'), date, label, clinic], ', ')}
              onPress={() => takeAll(group)}
            >
              <Text variant='caption' color='brand' centered style={styles.all}>
                {t('doses.markAll')}
              </Text>
            </Touchable>
          )}
        </>
      )}
    />
  )
}

const useStyles = themedStyles(palette => ({
  kind: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  all: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.sm - 1,
    borderWidth: 1,
    borderColor: palette.brand,
    borderRadius: CORNER.sheet,
    backgroundColor: palette.card,
  },
}))
