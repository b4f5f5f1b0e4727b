import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native'
import { createNativeStackNavigator, type NativeStackHeaderProps } from '@react-navigation/native-stack'
import { useMemo, type ComponentType } from 'react'
import { medicationDrafts } from '@/features/edit-medication'
import { DamageNotice } from '@/features/report-damage'
import { WelcomeScreen } from '@/screens/Welcome'
import { DARK, usePalette, type Palette } from '@/shared/appearance'
import { useRecords } from '@/shared/records'
import type { StackParams } from '@/shared/routes'
import { Header } from './Header'
import { MainTabs } from './MainTabs'
import { SCREENS } from './screens'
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

function stackHeader({ options, navigation, route }: NativeStackHeaderProps) {
  return (
    <>
      <Header title={options.title ?? ''} onBack={navigation.goBack}>
        {options.headerRight?.({})}
      </Header>
      {route.name !== 'Restore' && <DamageNotice />}
    </>
  )
}

/** Opens again the form that the app was ended on. */
function stateWithDraft(id: string) {
  return {
    routes: [
      { name: 'Tabs', params: { screen: 'Medications' } },
      { name: 'MedicationEdit', params: { id } },
    ],
  }
}

export function RootStack() {
  const [draft] = useRecords().all(medicationDrafts)
  const palette = usePalette()
  const theme = useMemo(() => navigationTheme(palette), [palette])
  const { accepted, accept } = useDisclaimer()
  return (
    <NavigationContainer
      theme={theme}
      initialState={draft && accepted ? stateWithDraft(draft.id) : undefined}
      documentTitle={{ enabled: false }}
    >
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
        {Object.entries(SCREENS).map(([name, [screen, title]]) => (
          <Stack.Screen
            key={name}
            name={name as keyof StackParams}
            component={screen as ComponentType}
            options={{ title }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  )
}
