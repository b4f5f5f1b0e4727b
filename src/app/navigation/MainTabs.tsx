import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { GuideListScreen } from '@/screens/GuideList'
import type { TabParams } from '@/shared/routes'
import { Header } from './Header'
import { TabBar } from './TabBar'
import { WithToast } from './WithToast'

const Tabs = createBottomTabNavigator<TabParams>()

export function MainTabs() {
  return (
    <Tabs.Navigator
      tabBar={props => <TabBar {...props} />}
      screenLayout={({ children }) => <WithToast inTab>{children}</WithToast>}
      screenOptions={{ header: ({ route }) => <Header title={route.name} /> }}
    >
      <Tabs.Screen name='Guides' component={GuideListScreen} />
    </Tabs.Navigator>
  )
}
