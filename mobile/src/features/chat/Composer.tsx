import { groupDigits, MAX_MESSAGE_LENGTH, messageTextSchema } from '@movematch/domain';
import { useRef, useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { useTranslate } from '@/i18n';
import { haptics, useObserved } from '@/lib';
import { usePalette } from '@/theme';
import { IconButton, Text, useAnnouncement } from '@/ui';
import type { Thread } from './engine';
import { useSendText } from './useThread';
import { WaitingNote } from './WaitingNote';

const COUNT_FROM = MAX_MESSAGE_LENGTH - 200;

/** Nothing else follows the draft, so typing never draws the messages again. */
export function Composer({ thread }: { thread: Thread }): ReactNode {
  const t = useTranslate();
  const sendText = useSendText(thread.id);
  const input = useRef<TextInput>(null);
  const text = useObserved(thread.draft);
  const [error, setError] = useState<string>();
  useAnnouncement(error);

  const edit = (typed: string): void => {
    setError(undefined);
    thread.saveDraft(typed);
  };
  const send = (): void => {
    input.current?.focus();
    const checked = messageTextSchema.safeParse(text);
    if (!checked.success) return setError(checked.error.issues[0]?.message);
    try {
      sendText(text);
      edit('');
      haptics.sent();
    } catch {
      setError(t('chat.composer.notStored'));
    }
  };

  // By code point, as the limit is, so that an emoji is one.
  const used = [...text].length;
  // There is no maxLength, which would silently cut a long paste short.
  const length = { length: groupDigits(used), limit: groupDigits(MAX_MESSAGE_LENGTH) };
  return (
    <>
      <WaitingNote conversationId={thread.id} />
      {error && (
        <Text size="detail" colour="danger" role="alert">
          {error}
        </Text>
      )}
      {used > COUNT_FROM && (
        <Text size="note" colour={used > MAX_MESSAGE_LENGTH ? 'danger' : 'second'}>
          {t('chat.composer.length', length)}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <TextInput
          ref={input}
          multiline
          value={text}
          onChangeText={edit}
          aria-label={t('chat.composer.label')}
          aria-invalid={Boolean(error)}
          placeholder={t('chat.composer.placeholder')}
          placeholderTextColor={usePalette().quiet}
          textAlignVertical="center"
          className="max-h-32 min-h-11 min-w-0 flex-1 rounded-[22px] border border-outline bg-field px-4 py-2.5 font-regular text-input text-ink focus:border-action web:outline-action web:[field-sizing:content]"
        />
        <IconButton
          icon="arrow-up"
          colour="on-action"
          label={t('chat.composer.send')}
          onPress={send}
          keepsCursor
          className="bg-action"
        />
      </View>
    </>
  );
}
