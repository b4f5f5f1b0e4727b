import { Loading } from '@/shared/ui'

export function GuideListScreen() {
  return <Loading label='Getting the guides' />
}
