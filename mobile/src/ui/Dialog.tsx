import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useTranslate } from '@/i18n';
import { observable, useObserved } from '@/lib';
import { Bar } from './Bar';
import { Button } from './Button';
import { TapShield } from './doubleTap';
import { Text } from './Text';
import { LARGEST_BAR_SCALE } from './textScale';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

const asked = observable<(Question & { answer: (isConfirmed: boolean) => void }) | null>(null);

/** Answers an open question with no. */
export function dismissQuestion(): void {
  asked.get()?.answer(false);
}

/** Asks a yes-or-no question. `Alert.alert` would show nothing on the web. */
export function ask(question: Question): Promise<boolean> {
  dismissQuestion();
  return new Promise((resolve) => {
    const answer = (isConfirmed: boolean): void => {
      asked.set(null);
      resolve(isConfirmed);
    };
    asked.set({ ...question, answer });
  });
}

export function DialogHost(): ReactNode {
  const t = useTranslate();
  const question = useObserved(asked);
  if (!question) return null;
  return (
    <Modal transparent statusBarTranslucent aria-label={question.title} onRequestClose={() => question.answer(false)}>
      <View className="flex-1 items-center justify-center bg-black/60 px-4 py-12">
        <View className="w-full max-w-[400px] shrink overflow-hidden rounded-xl bg-card">
          {/* Only the words scroll, so that both answers are always in sight. */}
          <ScrollView
            tabIndex={0}
            className="shrink grow-0 web:outline-none"
            contentContainerClassName="gap-3 px-5 pt-5"
          >
            <Text size="title" role="heading" aria-level={2} maxFontSizeMultiplier={LARGEST_BAR_SCALE}>
              {question.title}
            </Text>
            <Text colour="second">{question.message}</Text>
          </ScrollView>
          <Bar className="gap-3 p-5">
            <Button
              kind={question.destructive ? 'danger' : 'primary'}
              label={question.confirmLabel}
              onPress={() => question.answer(true)}
            />
            <Button
              kind="neutral"
              label={question.cancelLabel ?? t('common.cancel')}
              onPress={() => question.answer(false)}
            />
          </Bar>
        </View>
      </View>
      <TapShield />
    </Modal>
  );
}
