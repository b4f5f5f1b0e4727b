import { describeLeft, describeRunOut, type Stock } from '@/entities/supply'
import { CORNER, themedStyles } from '@/shared/appearance'
import { t } from '@/shared/i18n'
import { useRouter } from '@/shared/routes'
import { GlanceRow } from './GlanceRow'

export function RefillNotice({ stock, today }: { stock: Stock; today: string }) {
  const styles = useStyles()
  const router = useRouter()
  const { id, name } = stock.plan.medication
  return (
    <GlanceRow
      testID='refill'
      icon='package'
      hue='warning'
      title={t('doses.refillNamed', { name })}
      detail={stock.runsOutOn ? describeRunOut(stock, today) : t('doses.left', { units: describeLeft(stock) })}
      style={styles.notice}
      onPress={() => router.navigate('Refill', { id })}
    />
  )
}

const useStyles = themedStyles(palette => ({
  notice: { borderWidth: 1, borderColor: palette.warning, borderRadius: CORNER.card, backgroundColor: palette.card },
}))
