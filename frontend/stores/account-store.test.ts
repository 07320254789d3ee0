import { closeAccount, openAccount } from '@/services/account-storage';
import { createAccountStore } from './account-store';

test('what a late answer writes after sign-out does not reach the next student', async () => {
  const store = createAccountStore('sample', { text: '' });
  await openAccount('first');
  await closeAccount({ erase: true });
  store.setState({ text: 'Private' });

  await openAccount('second');
  expect(store.getState()).toEqual({ text: '', restored: true });
});
