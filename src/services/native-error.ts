import { z } from 'zod'

const codedErrorSchema = z.object({ code: z.string() })

/** Returns the code that an Expo module attached to error, such as ERR_NETWORK. */
export function getNativeErrorCode(error: unknown): string | undefined {
  return codedErrorSchema.safeParse(error).data?.code
}
