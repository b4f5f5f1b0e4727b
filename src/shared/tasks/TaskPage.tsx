import { StyleSheet, View } from 'react-native'
import { t } from '@/shared/i18n'
import { EmptyState, Page, Progress, useAnnouncement, type IconName } from '@/shared/ui'

interface TaskPageProps {
  icon: IconName
  title: string
  message: string
  /** From 0 to 1. */
  share: number
}

/** Fills the screen while the user can only wait. */
export function TaskPage({ share, ...words }: TaskPageProps) {
  useAnnouncement(words.title)
  return (
    <Page>
      <EmptyState {...words}>
        <View style={styles.bar}>
          <Progress label={t('storage.percentDone', { percent: Math.round(share * 100) })} share={share} />
        </View>
      </EmptyState>
    </Page>
  )
}

const styles = StyleSheet.create({ bar: { alignSelf: 'stretch' } })
