import { addDays, dayOf, instantAt, numbersFrom, timeOf } from '@/shared/lib'
import { instantIn, wallClockIn } from './zones'

test.each(['Europe/London', 'America/New_York', 'Australia/Lord_Howe', 'America/Santiago', 'Asia/Kathmandu'])(
  'the clock of %s reads from afar as it does on the spot, on every day of a year',
  zone => {
    setTimeZone(zone)
    const clocks = numbersFrom(0, 364).flatMap(offset =>
      ['00:00', '01:30', '02:15', '23:30'].map(time => ({ day: addDays('2027-01-01', offset), time })),
    )
    const instants = clocks.map(({ day, time }) => instantAt(day, time))
    const shown = instants.map(instant => ({ day: dayOf(instant), time: timeOf(instant) }))

    setTimeZone('Asia/Tokyo')
    expect(clocks.map(clock => instantIn(zone, clock))).toEqual(instants)
    expect(instants.map(instant => wallClockIn(zone, instant))).toEqual(shown)
  },
)
