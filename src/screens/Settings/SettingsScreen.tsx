import { View } from 'react-native'
import { Disclaimer } from '@/entities/settings'
import { LanguageRow } from '@/features/choose-language'
import { LostEventsBanner } from '@/features/erase-all'
import { RefreshGuidesRow } from '@/features/refresh-guides'
import { t } from '@/shared/i18n'
import { Note, Page } from '@/shared/ui'
import { DataRows } from './DataRows'
import { ReminderRows } from './ReminderRows'

export function SettingsScreen() {
  return (
    <Page>
      <LostEventsBanner />
      <View>
        <ReminderRows />
        <LanguageRow />
        <RefreshGuidesRow />
        <DataRows />
      </View>
      <Disclaimer />
      <Note centered>{t('shell.privacy')}</Note>
    </Page>
  )
}
