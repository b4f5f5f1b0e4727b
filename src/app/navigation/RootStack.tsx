import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native'
import { createNativeStackNavigator, type NativeStackHeaderProps } from '@react-navigation/native-stack'
import { useMemo } from 'react'
import { GuideDetailScreen } from '@/screens/GuideDetail'
import { WelcomeScreen } from '@/screens/Welcome'
import { DARK, usePalette, type Palette } from '@/shared/appearance'
import type { StackParams } from '@/shared/routes'
import { Header } from './Header'
import { MainTabs } from './MainTabs'
import { useDisclaimer } from './useDisclaimer'
import { WithToast } from './WithToast'

const Stack = createNativeStackNavigator<StackParams>()

function navigationTheme(palette: Palette): Theme {
  const { brand, page, text, rule, danger } = palette
  return {
    ...DefaultTheme,
    dark: palette === DARK,
    colors: { primary: brand, background: page, card: page, text, border: rule, notification: danger },
  }
}

function stackHeader({ options, navigation }: NativeStackHeaderProps) {
  return (
    <Header title={options.title ?? ''} onBack={navigation.goBack}>
      {options.headerRight?.({})}
    </Header>
  )
}

export function RootStack() {
  const palette = usePalette()
  const theme = useMemo(() => navigationTheme(palette), [palette])
  const { accepted, accept } = useDisclaimer()
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ header: stackHeader }}
        screenLayout={({ route, children }) => (route.name === 'Tabs' ? children : <WithToast>{children}</WithToast>)}
      >
        {accepted ? (
          <Stack.Screen name='Tabs' component={MainTabs} options={{ headerShown: false }} />
        ) : (
          <Stack.Screen name='Welcome' options={{ headerShown: false }}>
            {() => <WelcomeScreen onAccept={accept} />}
          </Stack.Screen>
        )}
        <Stack.Screen name='GuideDetail' component={GuideDetailScreen} options={{ title: 'Guide' }} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
