import {
  accountRoutes,
  chatRoutes,
  matchIdOf,
  matchRoutes,
  privacyRoutes,
  privacyStaffRoutes,
  safetyRoutes,
} from '@movematch/domain';
import { addHomeowner, connectMembers, connectPair, sendText, type ConnectedPair } from '@movematch/server/testing';
import type { Page } from '@playwright/test';
import { auditScreen } from '../support/audit';
import { goBack } from '../support/back';
import { messageRow, openChatMenu, sendMessage } from '../support/chat';
import {
  button,
  expect,
  field,
  goOffline,
  goOnline,
  refuseSocketsWhileOffline,
  shown,
  test,
} from '../support/fixtures';
import { savedOnDevice } from '../support/storage';

const chatsTab = (page: Page) => page.getByRole('tab', { name: /^Chats/ });
const timeline = (page: Page) => page.getByRole('region', { name: 'Messages' });

async function storedTexts({ b, conversationId }: ConnectedPair) {
  const { items } = await b.call(chatRoutes.messages, { params: { id: conversationId } });
  return items.map(({ text }) => text);
}

test('acceptance check 4: the header shows the pinned property and opens Property detail', async ({
  server,
  openApp,
}) => {
  const { a, b, conversationId } = await connectPair(server);
  const page = await openApp(a, '/chats');
  await button(page, /^Blair/).click();
  await button(page, /^Blair's home, /).click();
  await expect(page).toHaveURL(`/property/${matchIdOf(a.id, b.id)}`);

  const owner = await openApp(b, `/chat/${conversationId}`);
  await button(owner, /^Your home, /).click();
  await expect(owner).toHaveURL('/property/mine');
  await button(owner, 'Back').click();
  await button(owner, 'Their home').click();
  await expect(owner).toHaveURL(`/property/${matchIdOf(a.id, b.id)}`);
});

test('pressing Send never takes the cursor from the field, and a keyboard is brought back to it', async ({
  server,
  openApp,
}) => {
  const pair = await connectPair(server);
  const page = await openApp(pair.a, `/chat/${pair.conversationId}`);
  await field(page, 'Message').fill('By tap');
  await button(page, 'Send').hover();
  await page.mouse.down();
  await expect(field(page, 'Message')).toBeFocused();
  await page.mouse.up();

  await field(page, 'Message').fill('By keyboard');
  await button(page, 'Send').press('Enter');
  await expect(field(page, 'Message')).toBeFocused();
  await expect.poll(() => storedTexts(pair)).toEqual(['By tap', 'By keyboard']);
});

test('acceptance check 10: offline text shows Sending, survives a reload and is delivered once', async ({
  server,
  openApp,
}) => {
  const pair = await connectPair(server);
  const page = await openApp(pair.a, `/chat/${pair.conversationId}`);
  await refuseSocketsWhileOffline(page);
  await sendMessage(page, 'Before the flight');
  await expect(messageRow(page, 'Before the flight')).toContainText('Sent');
  await expect(field(page, 'Message')).toBeFocused();

  await goOffline(page);
  await sendMessage(page, 'In the air');
  await expect(messageRow(page, 'In the air')).toContainText('Sending');
  await goOnline(page);
  await expect(messageRow(page, 'In the air')).toContainText('Sent');

  await goOffline(page);
  await expect(shown(page, /^You're offline/)).toBeVisible();
  await sendMessage(page, 'One');
  await sendMessage(page, '<b>Two</b> 🏡 二');
  await field(page, 'Message').fill('Half a thought');
  await page.reload();
  await expect(messageRow(page, 'Before the flight')).toContainText('Sent');
  await expect(messageRow(page, 'One')).toContainText('Sending');
  await expect(field(page, 'Message')).toHaveValue('Half a thought');
  await auditScreen(page, 'chat-offline');

  await sendText(await pair.b.openSocket(), pair.conversationId, 'While you were away');
  await goOnline(page);
  await expect(messageRow(page, '<b>Two</b> 🏡 二')).toContainText('Sent');
  await expect(messageRow(page, 'While you were away')).toBeVisible();
  expect(await storedTexts(pair)).toEqual([
    'Before the flight',
    'In the air',
    'While you were away',
    'One',
    '<b>Two</b> 🏡 二',
  ]);
});

test('counts, ticks and notices follow what has really been seen', async ({ server, openApp }) => {
  const { a, b, conversationId } = await connectPair(server);
  await connectMembers(server, (await addHomeowner(server, { firstName: 'Bartholomew-Alexander' })).id, b.id);
  const alex = await openApp(a, `/chat/${conversationId}`);
  const blair = await openApp(b, '/chats');
  await expect(button(blair, /^Alex.*Say hello/)).toBeVisible();

  await sendMessage(alex, 'Hello Blair');
  await sendMessage(alex, 'Would Saturday morning suit you for a look through?');
  await expect(button(blair, /^Alex/)).toHaveAccessibleName(/2 unread messages.*Would Saturday/);
  await expect(button(blair, /^Alex|^Barth/).first()).toContainText('Alex');
  await expect(chatsTab(blair)).toHaveAccessibleName('Chats, 2 new');
  await expect(messageRow(alex, 'Hello Blair')).toContainText('Sent');
  await expect(shown(blair, /^New message from Alex/)).toBeVisible();
  await button(blair, 'Open').click();
  await expect(messageRow(alex, 'Hello Blair')).toContainText('Read');

  await sendMessage(blair, 'Saturday is fine. Say ten?');
  await expect(messageRow(blair, 'Saturday is fine. Say ten?')).toContainText('Read');
  await expect(alex.locator('[aria-live=polite]')).toHaveText('New message from Blair');
  await expect(button(alex, 'Open')).toHaveCount(0);
  await auditScreen(alex, 'chat');

  // Another screen covers Blair's chat, so this one stays unread.
  await button(blair, 'Make offer').click();
  await sendMessage(alex, 'Ten it is');
  await expect(button(blair, 'Open')).toBeVisible();
  expect((await b.call(chatRoutes.unread)).unreadCount).toBe(1);
  await button(blair, 'Back').click();
  await expect(messageRow(alex, 'Ten it is')).toContainText('Read');
  await goBack(blair);
  await expect(chatsTab(blair)).toHaveAccessibleName('Chats');

  await b.call(accountRoutes.saveNotifications, { body: { message: false } });
  await blair.reload();
  await sendMessage(alex, 'See you then');
  await expect(chatsTab(blair)).toHaveAccessibleName('Chats, 1 new');
  await expect(button(blair, 'Open')).toHaveCount(0);
  await auditScreen(blair, 'chats');
});

test('a Connect raises a notice that opens the home, and the push token is stored', async ({ server, openApp }) => {
  const [me, other] = [await addHomeowner(server), await addHomeowner(server, { firstName: 'Casey' })];
  const page = await openApp(me, '/chats');
  await expect(shown(page, 'No chats yet')).toBeVisible();
  await auditScreen(page, 'chats-empty');
  await expect.poll(async () => (await me.call(accountRoutes.me)).pushToken).toBe('local-push-token');

  const id = matchIdOf(me.id, other.id);
  await other.call(matchRoutes.connect, { params: { id } });
  await expect(shown(page, /^Casey.* wants to connect$/)).toBeVisible();
  await button(page, 'Open').click();
  await expect(page).toHaveURL(`/property/${id}`);
});

test('an unverified member is asked to verify', async ({ server, openApp }) => {
  const page = await openApp(await addHomeowner(server, { verified: false }), '/chats');
  await expect(shown(page, 'Verify your identity to chat')).toBeVisible();
  await auditScreen(page, 'chats-locked');
  await button(page, 'Verify my identity').click();
  await expect(page).toHaveURL('/verify');
});

test('history pages back to the start, and neither an older page nor a new message moves it', async ({
  server,
  openApp,
}) => {
  const { a, b, conversationId } = await connectPair(server);
  const socket = await b.openSocket();
  for (let number = 1; number <= 120; number++) await sendText(socket, conversationId, `Message ${number}`);
  const page = await openApp(a, `/chat/${conversationId}`);
  await expect(messageRow(page, 'Message 120')).toBeInViewport();

  let releasePage = () => {};
  const heldPage = new Promise<void>((resolve) => (releasePage = resolve));
  await page.route(/before=71/, async (route) => heldPage.then(() => route.continue()));
  const scrollBackTo = (text: string) =>
    expect(async () => {
      await timeline(page).evaluate((list) => list.scrollBy(0, 400));
      await expect(messageRow(page, text)).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [50] });
  await scrollBackTo('Message 71');
  const place = async () => (await messageRow(page, 'Message 72').boundingBox())!.y;
  const before = await place();

  releasePage();
  await expect(messageRow(page, 'Message 70')).toBeAttached();
  expect(await place()).toBeCloseTo(before, -1);
  await sendText(socket, conversationId, 'Newest');
  await expect(button(page, 'New messages')).toBeVisible();
  expect(await place()).toBeCloseTo(before, -1);
  expect((await a.call(chatRoutes.unread)).unreadCount).toBe(1);

  await scrollBackTo('Message 1');
  await button(page, 'New messages').click();
  await expect(messageRow(page, 'Newest')).toBeInViewport();
  await expect.poll(async () => (await a.call(chatRoutes.unread)).unreadCount).toBe(0);
});

test('a block closes the chat on both open screens and leaves none of it saved', async ({ server, openApp }) => {
  const { a, b, conversationId } = await connectPair(server);
  const alex = await openApp(a, `/chat/${conversationId}`);
  const blair = await openApp(b, `/chat/${conversationId}`);
  await sendMessage(blair, 'Something unwelcome');
  await expect(messageRow(alex, 'Something unwelcome')).toBeVisible();

  const menu = await openChatMenu(alex);
  await expect(button(menu, 'Block')).toBeInViewport({ ratio: 1 });
  await auditScreen(alex, 'chat-menu');
  await button(menu, 'Block').click();
  await button(alex.getByRole('dialog', { name: /^Block/ }), /^Block/).click();
  await expect(shown(alex, 'No chats yet')).toBeVisible();
  await expect(shown(blair, 'This chat is no longer available')).toBeVisible();
  for (const page of [alex, blair]) await expect.poll(() => savedOnDevice(page)).not.toContain('Something unwelcome');
});

test('a queued message that is refused shows Not sent, and can be tried again', async ({ server, openApp }) => {
  const pair = await connectPair(server);
  const { a, b, conversationId } = pair;
  const page = await openApp(a, `/chat/${conversationId}`);
  await field(page, 'Message').fill('x'.repeat(2001));
  await button(page, 'Send').click();
  await expect(shown(page, 'Use 2,000 characters or fewer.')).toBeVisible();

  await goOffline(page);
  await sendMessage(page, 'Are you there?');
  await b.update({ suspendedAt: new Date() });
  await goOnline(page);
  await expect(messageRow(page, 'Are you there?')).toContainText('Not sent');
  await expect(shown(page, /You can still read this chat/)).toBeVisible();
  await auditScreen(page, 'chat-not-sent');

  await b.update({ suspendedAt: null });
  await expect(field(page, 'Message')).toBeVisible();
  await button(page, 'Try again').click();
  await expect(messageRow(page, 'Are you there?')).toContainText('Sent');

  await goOffline(page);
  await sendMessage(page, 'Too late');
  await b.call(safetyRoutes.blockMember, { params: { id: a.id } });
  await goOnline(page);
  await expect(shown(page, 'This chat is no longer available')).toBeVisible();
  await expect(messageRow(page, 'Too late')).toContainText('Not sent');
  await auditScreen(page, 'chat-gone');
});

test('a member who leaves becomes Former member, and their words go from the device at the purge', async ({
  server,
  openApp,
}) => {
  const { a, b, conversationId } = await connectPair(server);
  const page = await openApp(a, `/chat/${conversationId}`);
  await sendMessage(page, 'My own words');
  await sendText(await b.openSocket(), conversationId, 'Private words');
  await expect(messageRow(page, 'Private words')).toBeVisible();

  await b.call(privacyRoutes.requestDeletion);
  await expect(page.getByRole('heading', { name: 'Former member' })).toBeVisible();
  await expect(messageRow(page, 'Private words')).toContainText('Former member');
  await expect(field(page, 'Message')).toHaveCount(0);
  await expect.poll(() => savedOnDevice(page)).not.toContain('Blair');

  const admin = await server.addAdmin();
  const [deletion] = (await admin.call(privacyStaffRoutes.deletions)).items;
  await admin.call(privacyStaffRoutes.purgeNow, { params: { id: deletion!.id } });
  await expect(messageRow(page, 'Message removed')).toContainText('Former member');
  await expect(messageRow(page, 'My own words')).toBeVisible();
  await expect.poll(() => savedOnDevice(page)).not.toContain('Private words');
  await auditScreen(page, 'chat-former-member');
});

test('online with the server out of reach, the chat says that a message will go later', async ({ server, openApp }) => {
  const pair = await connectPair(server);
  const page = await openApp(pair.a, '/chats');
  let isReachable = false;
  await page.routeWebSocket(/socket\.io/, (socket) => (isReachable ? socket.connectToServer() : socket.close()));
  await page.goto(`/chat/${pair.conversationId}`);
  await sendMessage(page, 'Anyone there?');
  const note = shown(page, 'It will be sent when the connection returns');
  await expect(note).toBeVisible();
  await expect(messageRow(page, 'Anyone there?')).toContainText('Sending');
  await auditScreen(page, 'chat-waiting');

  isReachable = true;
  await expect(messageRow(page, 'Anyone there?')).toContainText('Sent');
  await expect(note).toBeHidden();
});
