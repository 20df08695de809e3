export default function MessageRoute(): null {
  return null
}
