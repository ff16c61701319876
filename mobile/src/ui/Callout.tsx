import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Problem } from '@/api';
import { useTranslate } from '@/i18n';
import { useAnnouncement } from './announce';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { useHasReconnected } from './useHasReconnected';

interface CalloutProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Read aloud when it appears. */
  isAlert?: boolean;
  children?: ReactNode;
}

/** A tinted panel that explains or warns. Its children are its actions. */
export function Callout({ message, title, tone = 'info', icon, isAlert = false, children }: CalloutProps): ReactNode {
  const { fill, colour, icon: usualIcon } = TONES[tone];
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View className={`gap-3 rounded-md p-3 ${fill}`}>
      <View role={isAlert ? 'alert' : undefined} className="flex-row gap-2">
        <Icon name={icon ?? usualIcon} colour={colour} />
        <View className="flex-1">
          {title && (
            <Text weight="semibold" colour={colour}>
              {title}
            </Text>
          )}
          <Text size="label" weight="regular">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

/** A failure, shown in place. One that may pass by itself gets a retry button. */
export function ProblemBanner({
  problem,
  onRetry,
}: {
  problem: Problem | null | undefined;
  onRetry?: () => unknown;
}): ReactNode {
  const t = useTranslate();
  const isBackOnline = useHasReconnected(problem?.code === 'offline' && problem);
  if (!problem) return null;
  const message = isBackOnline ? t('common.errors.backOnline') : problem.message;
  return (
    <Callout isAlert tone={problem.isTemporary ? 'caution' : 'danger'} message={message}>
      {problem.isTemporary && onRetry && <Button kind="neutral" label={t('common.retry')} onPress={onRetry} />}
    </Callout>
  );
}
