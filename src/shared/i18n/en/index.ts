import { appointments } from './appointments'
import { backup } from './backup'
import { calendar } from './calendar'
import { carePlan } from './carePlan'
import { chart } from './chart'
import { common } from './common'
import { counts } from './counts'
import { courses } from './courses'
import { dates } from './dates'
import { doctors } from './doctors'
import { doseChart } from './doseChart'
import { doses } from './doses'
import { erase } from './erase'
import { followUps } from './followUps'
import { guides } from './guides'
import { input } from './input'
import { lock } from './lock'
import { measurements } from './measurements'
import { medications } from './medications'
import { photos } from './photos'
import { printouts } from './printouts'
import { questions } from './questions'
import { reminders } from './reminders'
import { results } from './results'
import { schedule } from './schedule'
import { shell } from './shell'
import { spreadsheets } from './spreadsheets'
import { start } from './start'
import { storage } from './storage'
import { symptoms } from './symptoms'
import { team } from './team'
import { visits } from './visits'

export const en = {
  appointments,
  backup,
  calendar,
  carePlan,
  chart,
  common,
  counts,
  courses,
  dates,
  doctors,
  doseChart,
  doses,
  erase,
  followUps,
  guides,
  input,
  lock,
  measurements,
  medications,
  photos,
  printouts,
  questions,
  reminders,
  results,
  schedule,
  shell,
  spreadsheets,
  start,
  storage,
  symptoms,
  team,
  visits,
}
