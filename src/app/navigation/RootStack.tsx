import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native'
import { createNativeStackNavigator, type NativeStackHeaderProps } from '@react-navigation/native-stack'
import { useMemo, type ComponentType } from 'react'
import { medicationDrafts } from '@/features/edit-medication'
import { reportDrafts } from '@/features/log-results'
import { DamageNotice } from '@/features/report-damage'
import { WelcomeScreen } from '@/screens/Welcome'
import { DARK, usePalette, type Palette } from '@/shared/appearance'
import { t, useLanguage } from '@/shared/i18n'
import { type Records, useRecords, type Stored } from '@/shared/records'
import { rootNavigation, type StackParams } from '@/shared/routes'
import { ScreenFrame } from '@/shared/ui'
import { Header } from './Header'
import { MainTabs } from './MainTabs'
import { SCREENS } from './screens'
import { useDisclaimer } from './useDisclaimer'

const Stack = createNativeStackNavigator<StackParams>()

/** Each draws again in a new language, and keeps what was typed. */
const COVERING = Object.entries(SCREENS).map(([name, [screen, title]]) => {
  const Screen = screen as ComponentType
  function InCurrentLanguage(props: object) {
    useLanguage()
    return <Screen {...props} />
  }
  return { name: name as keyof StackParams, component: InCurrentLanguage, title }
})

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

const DRAFTED_FORMS = [
  { drafts: medicationDrafts, tab: 'Medications', form: 'MedicationEdit' },
  { drafts: reportDrafts, tab: 'Symptoms', form: 'ReportEdit' },
] as const

/** Opens again the form that the app was ended on. */
function stateWithDraft(records: Records) {
  return DRAFTED_FORMS.flatMap(({ drafts, tab, form }) =>
    records.all<Stored>(drafts).map(({ id }) => ({
      routes: [
        { name: 'Tabs', params: { screen: tab } },
        { name: form, params: { id } },
      ],
    })),
  )[0]
}

export function RootStack() {
  const records = useRecords()
  useLanguage()
  const palette = usePalette()
  const theme = useMemo(() => navigationTheme(palette), [palette])
  const { accepted, accept } = useDisclaimer()
  return (
    <NavigationContainer
      ref={rootNavigation}
      theme={theme}
      initialState={accepted ? stateWithDraft(records) : undefined}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ header: stackHeader }}
        screenLayout={({ route, children }) =>
          route.name === 'Tabs' ? children : <ScreenFrame>{children}</ScreenFrame>
        }
      >
        {accepted ? (
          <Stack.Screen name='Tabs' component={MainTabs} options={{ headerShown: false }} />
        ) : (
          <Stack.Screen name='Welcome' options={{ headerShown: false }}>
            {() => <WelcomeScreen onAccept={accept} />}
          </Stack.Screen>
        )}
        {COVERING.map(({ title, ...screen }) => (
          <Stack.Screen key={screen.name} {...screen} options={{ title: title && t(title) }} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  )
}
