import { usePreventRemove } from '@react-navigation/native'
import { useRef, useState } from 'react'
import { Keyboard } from 'react-native'
import { useRouter } from '@/shared/routes'

/** Work that Back cannot cut short. `share` is set from its start until it fails; once it succeeds, the caller leaves. */
export function useUnbrokenTask() {
  const router = useRouter()
  const [share, setShare] = useState<number>()
  const done = useRef(false)

  usePreventRemove(share !== undefined, ({ data }) => done.current && router.dispatch(data.action))

  async function run<T>(work: (onProgress: (share: number) => void) => Promise<T>): Promise<T> {
    Keyboard.dismiss()
    setShare(0)
    try {
      const result = await work(setShare)
      setShare(1)
      done.current = true
      return result
    } catch (error) {
      setShare(undefined)
      throw error
    }
  }

  return { share, run }
}
