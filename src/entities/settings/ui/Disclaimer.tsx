import { Banner } from '@/shared/ui'

export function Disclaimer() {
  return (
    <Banner
      tone='brand'
      icon='info'
      title='Fernway does not replace medical advice'
      message='Talk to your care team about any decision on your care. Nobody monitors what you log here. In an emergency, call your local emergency number.'
    />
  )
}
