export type CloudErrorCode = 'signedOut' | 'offline' | 'notDownloaded' | 'full' | 'failed'

export class CloudStoreError extends Error {
  readonly code: CloudErrorCode

  constructor(code: CloudErrorCode, message: string, options?: ErrorOptions) {
    super(message, options)
    this.name = 'CloudStoreError'
    this.code = code
  }
}

export type UploadStatus = 'uploaded' | 'waiting' | 'full'

/** Named text files. Every method rejects with a CloudStoreError; an unknown answer is an error, never "absent". */
export interface CloudStore {
  isSignedIn: () => Promise<boolean>
  exists: (name: string) => Promise<boolean>
  read: (name: string) => Promise<string>
  /** Replaces the file atomically. It resolves once the file is on this device; getUploadStatus reports the upload. */
  write: (name: string, json: string) => Promise<void>
  getUploadStatus: (name: string) => Promise<UploadStatus>
}
