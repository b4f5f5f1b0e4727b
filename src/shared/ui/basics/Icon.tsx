import { Feather, type FeatherIconName } from '@react-native-vector-icons/feather/static'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { usePalette, type ColorName } from '@/shared/appearance'

// Feather has no capsule, drip, scales, text size or filled star, so these are drawn on its grid.
const DRAWN = {
  pill: { path: 'M4 13l9-9a4.95 4.95 0 0 1 7 7l-9 9a4.95 4.95 0 0 1-7-7zM8.5 8.5l7 7', filled: false },
  drip: {
    path: 'M8 2h8a2 2 0 0 1 2 2v8a4 4 0 0 1-4 4h-4a4 4 0 0 1-4-4V4a2 2 0 0 1 2-2zM6 8h12M12 16v3a3 3 0 0 0 3 3h3',
    filled: false,
  },
  scales: {
    path: 'M6 3h12a3 3 0 0 1 3 3v12a3 3 0 0 1-3 3H6a3 3 0 0 1-3-3V6a3 3 0 0 1 3-3zM7 9a7 7 0 0 1 10 0M12 12l1.5-4',
    filled: false,
  },
  'text-size': { path: 'M1 19l4-9 4 9M2.4 16h5.2M11.5 19L17 5l5.5 14M13.3 14.5h7.4', filled: false },
  'star-filled': { path: 'M12 2.5l3 6.1 6.7 1-4.9 4.7 1.2 6.6-6-3.1-6 3.1 1.2-6.6-4.9-4.7 6.7-1z', filled: true },
} as const

export type IconName = FeatherIconName | keyof typeof DRAWN

const isDrawn = (name: IconName): name is keyof typeof DRAWN => name in DRAWN

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
}

export function Icon({ name, size = 20, color = 'brand' }: IconProps) {
  const ink = usePalette()[color]
  if (isDrawn(name)) {
    const { path, filled } = DRAWN[name]
    return (
      <View aria-hidden>
        <Svg width={size} height={size} viewBox='0 0 24 24'>
          <Path
            d={path}
            fill={filled ? ink : 'none'}
            stroke={ink}
            strokeWidth={2}
            strokeLinecap='round'
            strokeLinejoin='round'
          />
        </Svg>
      </View>
    )
  }
  return <Feather aria-hidden name={name} size={size} color={ink} />
}
