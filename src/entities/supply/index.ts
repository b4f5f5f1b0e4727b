export { refillNotices, readDosesUsed, useStock, useStocks } from './model/readStocks'
export { unitsFor, usedSince, type Stock } from './model/stock'
export { supplies, SUPPLY_LIMITS, SUPPLY_UNITS, type Supply } from './model/supply'
export { describeLeft, describeRunOut, formatCount } from './model/words'
