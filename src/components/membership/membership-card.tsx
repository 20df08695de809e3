export function MembershipCard(): null {
  return null
}
