import type { Point, Scale } from './geometry'

/** Entries made ready for a chart, with the figures that sum them up. */
export interface Series {
  points: readonly Point[]
  scale: Scale
  figures: readonly { label: string; figure: string | number }[]
}

export function describeFigures({ figures }: Series): string {
  return figures.map(({ label, figure }) => `${label} ${figure}`).join(' · ')
}
