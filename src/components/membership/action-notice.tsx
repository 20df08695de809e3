import type { ReactElement } from 'react'
import type { MembershipActionResult } from '@/hooks/use-membership-actions'
import { AppText } from '@/components/ui/app-text'
import { FieldError } from '@/components/ui/field-error'
import { useAnnouncement } from '@/hooks/use-announcement'
import { useStorefront } from '@/hooks/use-membership-status'

function describeResult(result: MembershipActionResult, storeName: string): { message: string, isError?: boolean } {
  switch (result) {
    case 'purchased': return { message: 'Thank you for joining.' }
    case 'restored': return { message: 'Your membership is restored.' }
    case 'planChanged': return { message: 'Plan changed. The new price applies from your next renewal.' }
    case 'pending': return { message: 'Waiting for approval. It starts by itself once the payment goes through.' }
    case 'unconfirmed': return { message: `Your purchase went through, but ${storeName} hasn’t confirmed it yet. Tap Restore purchases in a moment.` }
    case 'notFound': return { message: 'This store account has no active membership.', isError: true }
    case 'cancelled': return { message: 'Cancelled. You weren’t charged.', isError: true }
    case 'refused': return { message: `That didn’t go through. Check your account and payment method in ${storeName}, then try again.`, isError: true }
    case 'unreachable': return { message: `Can’t reach ${storeName}. Check your connection, then try again.`, isError: true }
    case 'linkFailed': return { message: 'Couldn’t open that page on this phone.', isError: true }
  }
}

function Notice({ message }: { message: string }): ReactElement {
  useAnnouncement(message)

  return <AppText role="status" variant="label" isCentered>{message}</AppText>
}

export function ActionNotice({ result }: { result: MembershipActionResult }): ReactElement {
  const { message, isError } = describeResult(result, useStorefront().name)
  return isError ? <FieldError>{message}</FieldError> : <Notice message={message} />
}
