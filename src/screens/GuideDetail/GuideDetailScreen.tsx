import { Loading } from '@/shared/ui'

export function GuideDetailScreen() {
  return <Loading label='Opening the guide' />
}
