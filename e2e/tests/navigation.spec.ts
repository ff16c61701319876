import { addHomeowner, connectMembers, connectPair, sendText } from '@movematch/server/testing';
import { messageRow, openChatMenu, sendMessage } from '../support/chat';
import { button, checkbox, expect, shown, tab, test } from '../support/fixtures';

test('going round a chat, its home and its offer form piles up no copies', async ({ server, openApp }) => {
  const { a, b, conversationId } = await connectPair(server);
  const page = await openApp(a, '/chats');
  await button(page, /^Blair/).click();
  await button(page, /^Blair's home, /).click();
  await button(page, 'Chat').click();
  await expect(page).toHaveURL(`/chat/${conversationId}`);

  await button(page, 'Make offer').click();
  await expect(page).toHaveURL(`/chat/${conversationId}/offer`);
  await sendText(await b.openSocket(), conversationId, 'One more thing');
  await button(page, 'Open').click();
  await expect(messageRow(page, 'One more thing')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/chats');
});

test("a notice opens its own chat, and leaves nothing of the last one's menu", async ({ server, openApp }) => {
  const { a, conversationId } = await connectPair(server);
  const casey = await addHomeowner(server, { firstName: 'Casey' });
  const caseysChat = await connectMembers(server, a.id, casey.id);
  const page = await openApp(a, '/chats');
  await button(page, /^Blair/).click();
  await sendMessage(page, 'Hello Blair');
  await expect(messageRow(page, 'Hello Blair')).toContainText('Sent');
  await expect(page).toHaveURL(`/chat/${conversationId}`);
  await expect(button(await openChatMenu(page), 'Block')).toBeInViewport({ ratio: 1 });

  await sendText(await casey.openSocket(), caseysChat, 'From Casey');
  await button(page, 'Open').click();
  await expect(page).toHaveURL(`/chat/${caseysChat}`);
  await expect(messageRow(page, 'From Casey')).toBeVisible();
  await expect(shown(page, 'Hello Blair')).toHaveCount(0);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/chats');
});

test('a list keeps its place under other screens and takes no focus there', async ({ server, openApp }) => {
  for (let home = 0; home < 6; home++) await addHomeowner(server);
  const page = await openApp(await addHomeowner(server), '/matches');
  const list = page.locator('div:has(> div [data-testid=match-card])');
  const scrolled = () => list.evaluateAll((boxes) => Math.max(...boxes.map((box) => box.scrollTop)));
  const scrollDown = async () => {
    await page.getByTestId('match-card').first().waitFor();
    await page.mouse.move(195, 500);
    await page.mouse.wheel(0, 1200);
    await expect.poll(scrolled).toBe(1200);
  };
  const tabAround = async () => {
    for (let stop = 0; stop < 15; stop++) {
      await page.keyboard.press('Tab');
      await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
    }
  };

  await scrollDown();
  await tab(page, 'Chats').click();
  await tabAround();
  await tab(page, 'Matches').click();
  await page.getByTestId('match-card').nth(2).getByRole('button').first().dispatchEvent('click');
  await expect(page).toHaveURL(/property/);
  await tabAround();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/matches');
  expect(await scrolled()).toBe(1200);

  // The space bar ticks it, as it does a browser's own tick box.
  await checkbox(page, 'In my areas').press(' ');
  await expect(checkbox(page, 'In my areas')).toBeChecked();
});

test('the dock floats over a list, whose end scrolls clear of it', async ({ server, openApp }) => {
  for (let home = 0; home < 3; home++) await addHomeowner(server);
  const page = await openApp(await addHomeowner(server), '/matches');
  await page.getByTestId('match-card').first().waitFor();
  const dock = (await page.getByRole('tablist').last().boundingBox())!;
  const isBesideDock = ({ x, y }: typeof dock) =>
    document.elementFromPoint(x + 30, y + 66)?.closest('[data-testid=match-card]') !== null;
  expect(await page.evaluate(isBesideDock, dock)).toBe(true);

  await expect(async () => {
    await page.mouse.move(195, 500);
    await page.mouse.wheel(0, 5000);
    const lastButton = (await page.getByRole('button').last().boundingBox())!;
    expect(lastButton.y + lastButton.height).toBeLessThan(dock.y);
  }).toPass({ timeout: 20_000 });
});
