export default function WelcomeRoute(): null {
  return null
}
