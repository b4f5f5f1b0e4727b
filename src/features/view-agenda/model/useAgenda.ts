import { useMemo } from 'react'
import { appointments } from '@/entities/appointment'
import { useTimelines } from '@/entities/course'
import { followUps } from '@/entities/follow-up'
import { usePlans } from '@/entities/medication'
import type { DayRange } from '@/shared/lib'
import { useAll } from '@/shared/records'
import { agendaBetween } from './agenda'

export function useAgenda({ from, to }: DayRange) {
  const [booked, due, timelines, plans] = [useAll(appointments), useAll(followUps), useTimelines(), usePlans()]
  return useMemo(() => {
    const sources = { appointments: booked, followUps: due, timelines, plans }
    return { sources, items: agendaBetween(sources, { from, to }) }
  }, [booked, due, timelines, plans, from, to])
}
