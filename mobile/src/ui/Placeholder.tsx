import type { ReactNode } from 'react';
import { useTranslate } from '@/i18n';
import { Card } from './Card';
import { Box } from './elements';
import { Icon, type IconName } from './Icon';
import { Pulse } from './Pulse';
import { Text } from './Text';

interface BlankStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The way out. */
  children?: ReactNode;
}

export function BlankState({ icon, title, message, children }: BlankStateProps): ReactNode {
  return (
    <Box className="grow items-center justify-center gap-3 px-4 py-10">
      <Box className="h-16 w-16 items-center justify-center rounded-full bg-action-tint">
        <Icon name={icon} size={30} colour="action-ink" />
      </Box>
      <Text size="heading" role="heading" aria-level={2} className="max-w-full text-center">
        {title}
      </Text>
      {message && (
        <Text colour="second" className="max-w-full text-center">
          {message}
        </Text>
      )}
      {children && <Box className="mt-2 gap-2 self-stretch">{children}</Box>}
    </Box>
  );
}

/** One grey shape of a skeleton. Size it with classes. */
export function Bone({ className }: { className: string }): ReactNode {
  return <Box className={`bg-hairline ${className}`} />;
}

/** Stands in for content that is loading. Without children it draws three plain cards. */
export function Skeleton({ children }: { children?: ReactNode }): ReactNode {
  const t = useTranslate();
  return (
    <Box accessible role="progressbar" aria-label={t('common.loading')}>
      <Pulse>
        {children ??
          [0, 1, 2].map((card) => (
            <Card key={card}>
              <Bone className="h-5 w-1/2 rounded-xs" />
              <Bone className="h-4 w-4/5 rounded-xs" />
            </Card>
          ))}
      </Pulse>
    </Box>
  );
}
