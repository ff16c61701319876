import { join } from 'node:path';
import { ExpoRoot, router } from 'expo-router';
import { act, fireEvent, getMockContext, render, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import './device/network';
import { onServer, startServer, stopServer } from './server';
import { control, eventually, fill, see, tap } from './user';

let member: { email: string; password: string; conversationId: string };

beforeAll(async () => {
  await startServer();
  member = await onServer('addEstablishedMember');
});
afterAll(stopServer);

beforeEach(async () => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  render(<ExpoRoot context={getMockContext(join(__dirname, '../app'))} location="/" />);
  await tap('Sign in');
  await fill({ Email: member.email, Password: member.password });
  await tap('Sign in');
  await eventually(() => expect(screen.getAllByTestId('match-card')).toHaveLength(4));
});
afterEach(() => act(() => require('@/auth').wipeSession()));

const nameOf = ({ type }: ReactTestInstance) => (typeof type === 'string' ? type : type.name);
const partsNamed = (name: string) => screen.UNSAFE_root.findAll((node) => nameOf(node) === name, { deep: false });
const ancestry = (node: ReactTestInstance | null): ReactTestInstance[] =>
  node ? [node, ...ancestry(node.parent)] : [];
const enclosing = (node: ReactTestInstance, name: string) => ancestry(node).find((each) => nameOf(each) === name)!;

/** Waits out the reads that follow a change, since their answers could draw something again too. */
async function settle() {
  let quietChecks = 0;
  await eventually(() => {
    quietChecks = require('@/api').queryClient.isFetching() ? 0 : quietChecks + 1;
    expect(quietChecks).toBeGreaterThan(10);
  });
}

/** The views, text and pictures of a screen that React drew during `action`, which are those given new props. */
async function drawnDuring(screenName: string, action: () => Promise<unknown>): Promise<ReactTestInstance[]> {
  const primitives = () => partsNamed(screenName)[0]!.findAll(({ type }) => typeof type === 'string');
  await settle();
  const before = new Set(primitives().map(({ props }) => props));
  await action();
  await settle();
  return primitives().filter(({ props }) => !before.has(props));
}

/** A list draws its own bare views again to add or move a row. Anything in a row, and all text, must be the one row's. */
function expectOnlyRow(drawn: ReactTestInstance[], rowName: string, inRow: ReactTestInstance) {
  expect(partsNamed(rowName).length).toBeGreaterThan(1);
  const content = drawn.filter((node) => nameOf(node) === 'Text' || enclosing(node, rowName));
  const strays = content.filter((node) => enclosing(node, rowName) !== enclosing(inRow, rowName));
  expect(strays.map((node) => `${nameOf(node)} ${node.children.filter((child) => typeof child === 'string')}`)).toEqual(
    [],
  );
  expect(content.length).toBeGreaterThan(0);
}

const neighbourSays = (text: string) => async () => {
  await onServer('neighbourSays', member.conversationId, text);
  await see(text);
};

test('a Connect draws only its own card', async () => {
  const connect = screen.getAllByRole('button', { name: 'Connect' })[0]!;
  const drawn = await drawnDuring('MatchesScreen', () => act(async () => fireEvent.press(connect)));
  expectOnlyRow(drawn, 'HomeCard', await control(/^Withdraw/));
});

test('in Chats, a new message draws only its own row', async () => {
  await tap(/^Chats/, 'tab');
  await control(/^Blair/);
  const drawn = await drawnDuring('ConversationsScreen', neighbourSays('Is it still available?'));
  expectOnlyRow(drawn, 'InboxEntry', screen.getByText('Is it still available?'));
});

test('in a chat, a keystroke draws only the composer, and a new message only its own row', async () => {
  act(() => router.push(`/chat/${member.conversationId}`));
  await neighbourSays('Hello')();
  const keyboardDismissMode = Platform.OS === 'ios' ? 'interactive' : 'on-drag';
  expect(screen.getByLabelText('Messages').props).toMatchObject({ keyboardDismissMode });

  const typed = await drawnDuring('RootLayout', () => fill({ Message: 'H' }));
  expect(typed.map(nameOf)).toContain('TextInput');
  expect(typed.filter((node) => !enclosing(node, 'Composer')).map(nameOf)).toEqual([]);

  const arrived = await drawnDuring('ChatScreen', neighbourSays('Saturday suits us.'));
  expectOnlyRow(arrived, 'TimelineRow', screen.getByText('Saturday suits us.'));
});
