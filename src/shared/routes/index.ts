import { createNavigationContainerRef, useNavigation, type NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack'
import type { DataRoutes } from './data'
import type { DoseRoutes } from './doses'
import type { GuideRoutes } from './guides'
import type { MedicationRoutes } from './medications'
import type { ReminderRoutes } from './reminders'
import type { SymptomRoutes } from './symptoms'
import type { TeamRoutes } from './team'
import type { VisitRoutes } from './visits'

export const TABS = ['Guides', 'Questions', 'Medications', 'Symptoms', 'Doctors'] as const

export type TabParams = Record<(typeof TABS)[number], undefined>

type Routes = {
  Welcome: undefined
  Tabs: NavigatorScreenParams<TabParams> | undefined
  Settings: undefined
} & DataRoutes &
  DoseRoutes &
  GuideRoutes &
  MedicationRoutes &
  ReminderRoutes &
  SymptomRoutes &
  TeamRoutes &
  VisitRoutes

/** Routes carry ids, never what the user typed. An edit screen whose id names no record creates one. */
export type StackParams = { [Name in keyof Routes]: Routes[Name] }

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>

export function useRouter() {
  return useNavigation<NativeStackNavigationProp<StackParams>>()
}

/** For what stands outside every screen, such as a notification's tap. */
export const rootNavigation = /* @__PURE__ */ createNavigationContainerRef<StackParams>()
