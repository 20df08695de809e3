export default function MembershipRoute(): null {
  return null
}
