import type { ReactNode } from 'react';
import { i18n } from '@/i18n';
import { acceptPress, ask, openAddress, Text, type TextColour } from '@/ui';

const kindOf = (url: string): 'phone' | 'email' | 'web' =>
  url.startsWith('tel:') ? 'phone' : url.startsWith('mailto:') ? 'email' : 'web';

async function askThenOpen(url: string, address: string): Promise<void> {
  if (await ask(i18n.t(`chat.leaveFor.${kindOf(url)}`, { returnObjects: true, address })))
    await openAddress(url, address);
}

/** Goes inside a message's text. It asks first, because a stranger wrote it and it leads out of the app. */
export function MessageLink({ text, url, colour }: { text: string; url: string; colour: TextColour }): ReactNode {
  return (
    <Text
      role="link"
      weight="semibold"
      colour={colour}
      className="underline"
      onPress={(event) => acceptPress(event) && void askThenOpen(url, text)}
    >
      {text}
    </Text>
  );
}
