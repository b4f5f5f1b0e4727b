import { View } from 'react-native'
import { Disclaimer } from '@/entities/settings'
import { backupState } from '@/features/back-up'
import { CalendarChoiceRow, LeftoverBanner } from '@/features/calendar-link'
import { RefreshGuidesRow } from '@/features/refresh-guides'
import { formatInstant } from '@/shared/lib'
import { useSingle } from '@/shared/records'
import type { ScreenProps } from '@/shared/routes'
import { ListRow, Note, Page } from '@/shared/ui'

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { lastSavedAt } = useSingle(backupState)
  return (
    <Page>
      <LeftoverBanner />
      <View>
        <CalendarChoiceRow />
        <RefreshGuidesRow />
        <ListRow
          icon='download'
          label='Back up'
          detail={lastSavedAt ? `Last saved ${formatInstant(lastSavedAt)}` : 'No backup has been saved'}
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon='upload'
          label='Restore'
          detail='From a backup file'
          onPress={() => navigation.navigate('Restore')}
        />
        <ListRow icon='trash-2' danger label='Delete all my data' onPress={() => navigation.navigate('EraseAll')} />
      </View>
      <Disclaimer />
      <Note centered>Fernway has no accounts and no analytics, and sends nothing that you enter.</Note>
    </Page>
  )
}
