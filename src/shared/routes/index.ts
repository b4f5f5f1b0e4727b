import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack'

export type TabParams = Record<'Guides' | 'Questions' | 'Medications' | 'Symptoms' | 'Doctors', undefined>

/** Routes carry ids, never what the user typed. An edit screen without an id creates. */
export type StackParams = {
  Welcome: undefined
  Tabs: NavigatorScreenParams<TabParams> | undefined
  GuideDetail: { guideId: string }
  QuestionEdit: { id?: string; guideId?: string; medicationId?: string; symptomTypeId?: string; doctorId?: string }
}

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>

export function useRouter() {
  return useNavigation<NativeStackNavigationProp<StackParams>>()
}
