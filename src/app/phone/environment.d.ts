// Expo's own declarations leave environment variables untyped.
declare namespace NodeJS {
  interface ProcessEnv {
    [name: string]: string | undefined
  }
}
