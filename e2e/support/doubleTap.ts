import type { Locator } from '@playwright/test';

/** Two taps on one spot. Unlike `dblclick`, it leaves time for something else to be drawn there between them. */
export async function doubleTap(control: Locator): Promise<void> {
  await control.click({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  const session = await control.page().context().newCDPSession(control.page());
  const first = Date.now() / 1000;
  // The events carry their own times, so that a busy machine cannot stretch the gap.
  for (const [gap, drift] of [
    [0, 0],
    [0.2, 6],
  ] as const) {
    await new Promise((resolve) => setTimeout(resolve, gap * 1000));
    const tap = {
      x: x + width / 2 + drift,
      y: y + height / 2,
      button: 'left',
      clickCount: 1,
      timestamp: first + gap,
    } as const;
    await session.send('Input.dispatchMouseEvent', { type: 'mousePressed', ...tap });
    await session.send('Input.dispatchMouseEvent', { type: 'mouseReleased', ...tap });
  }
  await session.detach();
}
