import type { Notifier } from '@/services/notifier/notifier'

export interface FakeNotifierOptions {}

export type FakeNotifier = Notifier

export function createFakeNotifier(_options: FakeNotifierOptions = {}): FakeNotifier {
  return { getPermission: async () => 'undecided' }
}
