const LEAF_PAIRS = [
  { x: 46.4, y: 76, length: 29, lean: 0 },
  { x: 46.6, y: 62, length: 25, lean: 4 },
  { x: 48.2, y: 49, length: 20, lean: 10 },
  { x: 50.8, y: 37.5, length: 14.5, lean: 17 },
]

function leaf({ x, y, length }: { x: number; y: number; length: number }, degrees: number): string {
  const angle = (degrees * Math.PI) / 180
  const point = (along: number, across: number) =>
    `${(x + length * (along * Math.sin(angle) + across * Math.cos(angle))).toFixed(1)} ${(y - length * (along * Math.cos(angle) - across * Math.sin(angle))).toFixed(1)}`
  return `M${point(0, 0)}Q${point(0.55, 0.34)} ${point(1, 0)}Q${point(0.55, -0.34)} ${point(0, 0)}Z`
}

/** Fernway's mark, a fern frond, on a 100 by 100 grid: a stem to stroke and leaves to fill. */
export const FERN = {
  stem: 'M47.5 90Q43.5 56 54.5 27',
  stemWidth: 2.6,
  leaves: [
    ...LEAF_PAIRS.flatMap(pair => [leaf(pair, pair.lean - 64), leaf(pair, pair.lean + 64)]),
    leaf({ x: 53.8, y: 29, length: 19 }, 23),
  ].join(''),
} as const
