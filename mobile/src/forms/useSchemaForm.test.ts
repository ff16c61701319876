import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';
import { draftStore, openStoresFor, wipeStores } from '@/storage';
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

  await act(async () => form.current.discardDraft!());
  expect(form.current.getValues('address')).toBe('7 Invented Parade');
  expect(draftStore.keys()).toEqual([]);
});
