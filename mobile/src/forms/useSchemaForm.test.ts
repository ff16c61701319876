import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';
import { NoReply, Problem } from '@/api';
import { draftStore, openStoresFor, wipeStores } from '@/storage';
import { sendingDraft } from './drafts';
import { useSchemaForm } from './useSchemaForm';

const schema = z.object({ address: z.string() });
const openForm = () => renderHook(() => useSchemaForm(schema, { address: '' }, 'viewing')).result;

beforeEach(() => openStoresFor('member'));
afterEach(wipeStores);

test('what the app fills in is not kept as a draft', async () => {
  const form = openForm();
  await act(async () => form.current.prefill('address', '7 Invented Parade'));
  expect(form.current.getValues('address')).toBe('7 Invented Parade');
  expect(draftStore.keys()).toEqual([]);
});

test('a draft outranks what the app fills in, which returns when the draft is discarded', async () => {
  draftStore.write('viewing', { address: '3 Typed Lane' });
  const form = openForm();
  await act(async () => form.current.prefill('address', '7 Invented Parade'));
  expect(form.current.getValues('address')).toBe('3 Typed Lane');

  await act(async () => form.current.reopenedDraft!.discard());
  expect(form.current.getValues('address')).toBe('7 Invented Parade');
  expect(draftStore.keys()).toEqual([]);
});

test.each([
  ['was never answered', () => new Promise(() => {}), true],
  ['lost its reply', () => Promise.reject(new NoReply('timeout')), true],
  ['was refused', () => Promise.reject(new Problem('invalid_input', 'No.')), false],
])('a draft whose sending %s reopens knowing whether it may have arrived', async (_, send, isUnanswered) => {
  const first = openForm();
  await act(async () => first.current.setValue('address', '3 Typed Lane'));
  await act(async () => void sendingDraft('viewing', send).catch(() => undefined));
  await act(async () => first.current.setValue('address', '4 Typed Lane'));

  const { getValues, reopenedDraft } = openForm().current;
  expect(getValues()).toEqual({ address: '4 Typed Lane' });
  expect(reopenedDraft).toMatchObject({ isUnanswered });
});
