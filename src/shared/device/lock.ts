export type LockPort = object
