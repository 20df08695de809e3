import { fireEvent, screen } from 'expo-router/testing-library'
import { createBeverageCategory, createFoodCategory, storeCategories } from '../support/category-factories'
import { createDrink, createFood, readStoredDay, storeEntries } from '../support/entry-factories'
import { advanceTime, createScreenServices, launchApp, resumeApp } from '../support/render-app'
import { enterText, longPressButton, pressButton, selectSegment } from '../support/user-actions'

const tea = createBeverageCategory({ name: 'Tea', defaultMl: 250 })
const foods = ['Oatmeal', 'Salad', 'Apple'].map((name, sortOrder) => createFoodCategory({ name, sortOrder, defaultKcal: 100 }))
const [oatmeal, salad] = foods

async function launchWith(entries = [], options = {}) {
  const services = createScreenServices(options)
  storeCategories(services, [tea], foods)
  storeEntries(services, entries)
  await launchApp(services, options.initialUrl)
  return services
}

function listStoredVolumes(services, localDate?) {
  return readStoredDay(services, localDate).drinkEntries.map(drink => drink.volumeMl)
}

function listTileNames() {
  return screen.getAllByRole('button', { name: /^Log / }).map(tile => tile.props.accessibilityLabel)
}

describe('actions from Today', () => {
  it('logs the usual drink in 1 action', async () => {
    const services = await launchWith()

    await pressButton('Log Tea, 250 ml')

    expect(readStoredDay(services).drinkEntries).toMatchObject([{ categoryId: tea.id, volumeMl: 250, at: '2027-01-11T15:10:00.000-05:00' }])
  })

  it('logs the usual food in 1 action', async () => {
    const services = await launchWith([createFood({ categoryId: salad.id, localDate: '2027-01-10' })])

    await pressButton(listTileNames()[2])

    expect(readStoredDay(services).foodEntries).toMatchObject([{ categoryId: salad.id, meal: 'lunch', kcal: 100 }])
  })

  it('logs a custom amount in 3 actions', async () => {
    const services = await launchWith()

    await longPressButton('Log Tea, 250 ml')
    await enterText('Amount in ml', '410')
    await pressButton('Save')

    expect(readStoredDay(services).drinkEntries).toMatchObject([{ categoryId: tea.id, volumeMl: 410 }])
  })

  it('repeats a three-item meal in 2 actions', async () => {
    const services = await launchWith(foods.map(food => createFood({ categoryId: food.id, localDate: '2027-01-08' })))

    await pressButton('Add food')
    await pressButton('Repeat last lunch')

    expect(readStoredDay(services).foodEntries.map(food => food.categoryId)).toEqual(foods.map(food => food.id))
  })

  it('undoes a mistake in 1 action', async () => {
    const services = await launchWith()
    await pressButton('Log Tea, 250 ml')

    await pressButton('Undo')

    expect(listStoredVolumes(services)).toEqual([])
  })

  it('logs the usual drink for yesterday in 2 actions', async () => {
    const services = await launchWith()

    await pressButton('Yesterday')
    await pressButton('Log Tea, 250 ml')

    expect(readStoredDay(services, '2027-01-10').drinkEntries).toMatchObject([{ at: '2027-01-10T15:10:00.000-05:00' }])
  })
})

describe('tiles', () => {
  it('stay in order when a tap changes the most logged food', async () => {
    await launchWith([createFood({ categoryId: salad.id, localDate: '2027-01-10' })])
    const namesBefore = listTileNames()

    await pressButton(`Log ${oatmeal.name}, 100 kcal`)
    await pressButton(`Log ${oatmeal.name}, 100 kcal`)

    expect(listTileNames()).toEqual(namesBefore)
  })

  it('show an error when the write fails', async () => {
    const services = await launchWith()
    services.storage.failAfterWrites(0)

    await pressButton('Log Tea, 250 ml')

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen()
  })
})

describe('time', () => {
  it('logs to the new date when a tile is tapped just after midnight', async () => {
    const services = await launchWith()
    services.clock.setNow('2027-01-12T00:00:01-05:00')

    await pressButton('Log Tea, 250 ml')

    expect(listStoredVolumes(services, '2027-01-12')).toEqual([250])
  })

  it('starts a new day at midnight with the app open', async () => {
    const services = await launchWith([createDrink()])
    services.clock.setNow('2027-01-12T00:00:00-05:00')

    await advanceTime(60_000)

    expect(screen.getByText('Nothing logged today')).toBeOnTheScreen()
  })

  it('keeps an entry\'s time after travel', async () => {
    const services = await launchWith([createDrink({ at: '2027-01-11T09:00:00.000-05:00' })])
    services.clock.setTimeZone('Asia/Tokyo')
    await resumeApp(services)

    await pressButton('Yesterday')

    expect(screen.getByRole('button', { name: /^Water, 250 ml, 9:00\sAM/ })).toBeOnTheScreen()
  })
})

describe('the drink sheet', () => {
  it('adds one entry for a double tap on Save', async () => {
    const services = await launchWith([], { initialUrl: '/drink' })
    const saveButton = screen.getByRole('button', { name: 'Save' })

    fireEvent.press(saveButton)
    fireEvent.press(saveButton)
    await advanceTime()

    expect(listStoredVolumes(services)).toEqual([250])
  })

  it('shows an inline error for an invalid amount', async () => {
    await launchWith([], { initialUrl: '/drink' })

    await enterText('Amount in ml', '2.5')
    await pressButton('Save')

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 3,000 ml')
  })

  it('saves the same draft after a failed write', async () => {
    const services = await launchWith([], { initialUrl: '/drink' })
    await enterText('Note', 'With lemon')
    services.storage.failAfterWrites(0)
    await pressButton('Save')
    services.storage.stopFailing()

    await pressButton('Save')

    expect(readStoredDay(services).drinkEntries).toMatchObject([{ note: 'With lemon' }])
  })

  it('keeps the draft when discarding is declined', async () => {
    const services = await launchWith([], { initialUrl: '/drink' })
    services.system.setConfirmAnswer(false)
    await enterText('Note', 'With lemon')

    await pressButton('Close')

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('With lemon')
  })

  it('selects a category that is created from it', async () => {
    await launchWith([], { initialUrl: '/drink' })

    await pressButton('Create category')
    await pressButton('Use suggestion Coffee')
    await pressButton('Save')

    expect(screen.getByRole('button', { name: 'Choose Coffee, 150 ml' })).toBeSelected()
  })

  it('leaves untouched fields exactly as stored', async () => {
    const drink = createDrink({ volumeMl: 250, at: '2027-01-11T09:00:27.000+01:00' })
    const services = await launchWith([drink], { volumeUnit: 'flOz' })

    await pressButton(/^Water, 8.5 fl oz/)
    await enterText('Note', 'Cold')
    await pressButton('Save')

    expect(readStoredDay(services).drinkEntries).toEqual([{ ...drink.row, note: 'Cold' }])
  })

  it('moves an entry to another date', async () => {
    const services = await launchWith([createDrink()])

    await pressButton(/^Water, 250 ml/)
    await enterText('Date picker', '2027-01-05')
    await pressButton('Save')

    expect([listStoredVolumes(services), listStoredVolumes(services, '2027-01-05')]).toEqual([[], [250]])
  })
})

it('saves a food with its meal, portion and calories', async () => {
  const services = await launchWith([], { initialUrl: '/food' })

  await selectSegment('Meal', 'Snack')
  await pressButton('Choose Other food')
  await enterText('Portion', '2 slices')
  await enterText('Calories', '1,200')
  await pressButton('Save')

  expect(readStoredDay(services).foodEntries).toMatchObject([{ categoryId: null, meal: 'snack', portion: '2 slices', kcal: 1200 }])
})

it('restores a deleted entry with Undo', async () => {
  const drink = createDrink()
  const services = await launchWith([drink])
  fireEvent(screen.getByRole('button', { name: /^Water, 250 ml/ }), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } })
  await advanceTime()

  await pressButton('Undo')

  expect(readStoredDay(services).drinkEntries).toEqual([drink.row])
})

it('shows the entries of a deleted category as "(deleted category)"', async () => {
  await launchWith([createDrink({ categoryId: tea.id })], { initialUrl: `/category?kind=drink&id=${tea.id}` })

  await pressButton('Delete')

  expect(screen.getByRole('button', { name: /^\(deleted category\), 250 ml/ })).toBeOnTheScreen()
})

it('reaches a 64 fl oz target with four drinks of 16 fl oz', async () => {
  await launchWith([1, 2, 3, 4].map(() => createDrink({ volumeMl: 473 })), { initialUrl: '/units' })

  await selectSegment('Volume unit', 'Fluid ounces')
  await pressButton('64 fl oz')
  await pressButton('Save')

  expect(screen.getByText('Target reached')).toBeOnTheScreen()
})

it('opens with its data on retry after a crash at launch', async () => {
  const services = createScreenServices()
  storeEntries(services, [createDrink()])
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {})
  const openKeyValueStore = jest.spyOn(services, 'openKeyValueStore').mockImplementation((instanceId) => {
    throw new Error(`injected open failure: instanceId=${instanceId}`)
  })
  await launchApp(services)
  openKeyValueStore.mockRestore()
  consoleError.mockRestore()

  await pressButton('Try again')

  expect(screen.getByRole('img', { name: 'Water, 250 of 2,000 ml' })).toBeOnTheScreen()
})
