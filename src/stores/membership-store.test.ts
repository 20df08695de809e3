import type { FakeOptions } from '../../dev/create-fake-services'
import { createTestStores } from '../../tests/support/test-services'
import { createStores } from './create-stores'

const YEARLY = 'brimwell.membership.yearly'

async function launchStores(options: FakeOptions = {}) {
  const { services, stores } = createTestStores(options)
  await stores.membership.getState().refresh()
  return { services, stores, billing: services.billing, getState: stores.membership.getState }
}

/** Starts a refresh whose answer is computed now and arrives after 3 seconds. */
function startDelayedRefresh({ billing, getState }: Awaited<ReturnType<typeof launchStores>>) {
  billing.setOutcome('delayed')
  void getState().refresh()
  billing.setOutcome('success')
}

beforeEach(() => {
  jest.useFakeTimers()
})

describe('refresh', () => {
  it('stores the reported entitlement with the time of the check', async () => {
    const { getState } = await launchStores({ membership: 'active' })

    expect(getState().entitlement).toEqual({ status: 'active', plan: 'yearly', expiresAt: '2028-01-11T20:10:00.000Z', lastCheckedAt: '2027-01-11T15:10:00.000-05:00' })
  })

  it('shares one request among concurrent calls', async () => {
    const { billing, getState } = await launchStores()
    const getEntitlement = jest.spyOn(billing, 'getEntitlement')
    await Promise.all([getState().refresh(), getState().refresh()])

    expect(getEntitlement).toHaveBeenCalledTimes(1)
  })

  it('caches the status for the first paint after a restart', async () => {
    const { services } = await launchStores({ membership: 'active' })

    expect(createStores(services).membership.getState().isMember).toBe(true)
  })

  it('keeps the cached entitlement when the store is unreachable', async () => {
    const { billing, getState } = await launchStores({ membership: 'active' })
    billing.setMembership('expired')
    billing.setOutcome('offline')
    await getState().refresh()

    expect(getState().isMember).toBe(true)
  })

  it('reports expired when the store no longer lists the purchase', async () => {
    const { billing, getState } = await launchStores({ membership: 'active' })
    billing.setMembership('none')
    await getState().refresh()

    expect(getState()).toMatchObject({ status: 'expired', isMember: false })
  })
})

it.each([['2027-01-15T12:00:00Z', true], ['2027-01-15T12:01:00Z', false]])('follows the clock without a request: at %s isMember is %s', async (now, isMember) => {
  const { services, stores, getState } = await launchStores({ membership: 'active', expiresAt: '2027-01-12T12:00:00Z' })
  services.clock.setNow(now)
  stores.clock.getState().readNow()

  expect(getState().isMember).toBe(isMember)
})

it('applies a refund that the store announces during an older request', async () => {
  const app = await launchStores({ membership: 'active' })
  startDelayedRefresh(app)
  app.billing.setMembership('expired')
  app.billing.emitUpdate()
  await jest.runAllTimersAsync()

  expect(app.getState().isMember).toBe(false)
})

describe('purchase', () => {
  it.each([['cancel', 'cancelled'], ['pending', 'pending'], ['error', 'refused'], ['offline', 'unreachable']] as const)('with outcome %s returns %s and grants nothing', async (billingOutcome, result) => {
    const { getState } = await launchStores({ billingOutcome })

    expect(await getState().purchase(YEARLY)).toBe(result)
    expect(getState()).toMatchObject({ isMember: false, activeRequest: null })
  })

  it('is not overwritten by the answer of an older request', async () => {
    const app = await launchStores()
    startDelayedRefresh(app)
    const result = app.getState().purchase(YEARLY)
    await jest.runAllTimersAsync()

    expect([await result, app.getState().isMember]).toEqual(['purchased', true])
  })

  it('grants membership when storage is full', async () => {
    const { services, getState } = await launchStores()
    services.storage.failAfterWrites(0)
    await getState().purchase(YEARLY)

    expect(getState().isMember).toBe(true)
  })

  it('returns unconfirmed, not an error, when the check after the payment fails', async () => {
    const { billing, getState } = await launchStores()
    jest.spyOn(billing, 'getEntitlement').mockRejectedValue(new Error('native error'))

    expect(await getState().purchase(YEARLY)).toBe('unconfirmed')
  })
})

describe('restore', () => {
  it.each([['active', 'restored'], ['expired', 'notFound'], ['none', 'notFound']] as const)('of an account with status %s returns %s', async (status, result) => {
    const { billing, getState } = await launchStores()
    billing.setMembership(status)

    expect(await getState().restore()).toBe(result)
  })

  it('is not overwritten by the answer of an older request', async () => {
    const app = await launchStores()
    startDelayedRefresh(app)
    app.billing.setMembership('active')
    void app.getState().restore()
    await jest.runAllTimersAsync()

    expect(app.getState().isMember).toBe(true)
  })
})
