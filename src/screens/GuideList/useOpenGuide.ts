import { Keyboard } from 'react-native'
import { useRouter, type StackParams } from '@/shared/routes'

export function useOpenGuide() {
  const router = useRouter()
  return (params: StackParams['GuideDetail']) => {
    Keyboard.dismiss()
    router.navigate('GuideDetail', params)
  }
}
