import { useSessionStore } from '@/services/session/sessionStore';

import { type FakeDialog, publishSubscription, useFakeStore } from './state';

/** Also ends a plan that was seeded or bought before a reload: the server keeps one per account. */
function expirePlan(accountId: string): void {
  publishSubscription({
    accountId,
    tier: 'basic',
    renewalTier: null,
    status: 'inactive',
    expiresAtMs: Date.now(),
  });
}

/** Opens the dialog that stands in for the store's subscription page and simulates its faults. */
export function openControls(): void {
  const { subscription, pendingSubscription, connection } = useFakeStore.getState();
  const { session } = useSessionStore.getState();
  const actions: FakeDialog['actions'] = {};
  if (pendingSubscription) {
    actions['Approve the purchase'] = () => publishSubscription(pendingSubscription);
  }
  if (subscription?.renewalTier) {
    actions['Turn off renewal'] = () => publishSubscription({ ...subscription, renewalTier: null });
    actions['Start a grace period'] = () => publishSubscription({ ...subscription, status: 'grace_period' });
  }
  if (session) {
    actions['Expire the plan'] = () => expirePlan(session.accountId);
  }
  if (connection === 'connected') {
    actions['Become unreachable'] = () => useFakeStore.setState({ connection: 'unreachable' });
    actions['Stop responding'] = () => useFakeStore.setState({ connection: 'unresponsive' });
  } else {
    actions.Reconnect = () => useFakeStore.setState({ connection: 'connected' });
  }
  useFakeStore.setState({ dialog: { title: 'Fake store', actions } });
}
