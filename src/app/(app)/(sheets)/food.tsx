export default function FoodRoute(): null {
  return null
}
