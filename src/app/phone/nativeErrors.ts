/** How a native module rejects. On iOS it is not always an `Error`. */
export interface NativeError {
  code?: string
  message: string
}

/** For libraries that reject when the user merely closes a dialog. Any other fault is passed on. */
export function expecting(code: string) {
  return (error: NativeError): undefined => {
    if (error.code !== code) {
      throw error
    }
  }
}
