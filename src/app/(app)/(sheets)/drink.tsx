export default function DrinkRoute(): null {
  return null
}
