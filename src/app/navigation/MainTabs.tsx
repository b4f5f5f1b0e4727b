import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { DoctorListScreen } from '@/screens/DoctorList'
import { GuideListScreen } from '@/screens/GuideList'
import { MedicationListScreen } from '@/screens/MedicationList'
import { QuestionListScreen } from '@/screens/QuestionList'
import { SymptomListScreen } from '@/screens/SymptomList'
import { currentRegion, t, useLanguage } from '@/shared/i18n'
import { useRecords } from '@/shared/records'
import type { TabParams } from '@/shared/routes'
import { ScreenFrame } from '@/shared/ui'
import { lastTab, rememberTab } from './lastTab'
import { TabBar } from './TabBar'
import { TabHeader } from './TabHeader'

const Tabs = createBottomTabNavigator<TabParams>()

export function MainTabs() {
  const records = useRecords()
  // Lists keep their rows, so they start afresh in another language or region.
  const wording = JSON.stringify([useLanguage(), currentRegion()])
  return (
    <Tabs.Navigator
      initialRouteName={records.single(lastTab).name}
      backBehavior='none'
      tabBar={props => <TabBar {...props} />}
      screenLayout={({ children }) => (
        <ScreenFrame key={wording} aboveTabBar>
          {children}
        </ScreenFrame>
      )}
      screenListeners={({ route }) => ({ tabPress: () => rememberTab(records, route.name) })}
      screenOptions={({ route }) => ({ header: () => <TabHeader title={t(`shell.tab.${route.name}`)} /> })}
    >
      <Tabs.Screen name='Guides' component={GuideListScreen} />
      <Tabs.Screen name='Questions' component={QuestionListScreen} />
      <Tabs.Screen name='Medications' component={MedicationListScreen} />
      <Tabs.Screen name='Symptoms' component={SymptomListScreen} />
      <Tabs.Screen name='Doctors' component={DoctorListScreen} />
    </Tabs.Navigator>
  )
}
