import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { DoctorListScreen } from '@/screens/DoctorList'
import { GuideListScreen } from '@/screens/GuideList'
import { MedicationListScreen } from '@/screens/MedicationList'
import { QuestionListScreen } from '@/screens/QuestionList'
import { SymptomListScreen } from '@/screens/SymptomList'
import type { TabParams } from '@/shared/routes'
import { TabBar } from './TabBar'
import { TabHeader } from './TabHeader'
import { WithToast } from './WithToast'

const Tabs = createBottomTabNavigator<TabParams>()

export function MainTabs() {
  return (
    <Tabs.Navigator
      tabBar={props => <TabBar {...props} />}
      screenLayout={({ children }) => <WithToast inTab>{children}</WithToast>}
      screenOptions={{ header: ({ route }) => <TabHeader title={route.name} /> }}
    >
      <Tabs.Screen name='Guides' component={GuideListScreen} />
      <Tabs.Screen name='Questions' component={QuestionListScreen} />
      <Tabs.Screen name='Medications' component={MedicationListScreen} />
      <Tabs.Screen name='Symptoms' component={SymptomListScreen} />
      <Tabs.Screen name='Doctors' component={DoctorListScreen} />
    </Tabs.Navigator>
  )
}
