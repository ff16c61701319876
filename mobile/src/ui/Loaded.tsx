import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Problem } from '@/api';
import { useTranslate } from '@/i18n';
import { Button } from './Button';
import { ProblemBanner } from './Callout';
import { CentredMessage } from './CentredMessage';
import { Skeleton } from './Skeleton';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ReadState = Pick<UseQueryResult<unknown, Problem>, 'error' | 'isPaused'> & { refetch: () => unknown };

/** What to show in place of data that is not here: offline, failed or loading. */
export function NotLoaded({ query, skeleton }: { query: ReadState; skeleton?: ReactNode }): ReactNode {
  const t = useTranslate();
  if (query.isPaused)
    return (
      <CentredMessage
        icon="cloud-offline-outline"
        title={t('common.offline.title')}
        message={t('common.offline.notSaved')}
      />
    );
  if (!query.error) return <Skeleton>{skeleton}</Skeleton>;
  const mayWorkAgain = query.error.isTemporary || query.error.code === 'rate_limited';
  return (
    <CentredMessage icon="alert-circle-outline" title={t('common.errors.loadFailed')} message={query.error.message}>
      {mayWorkAgain && <Button kind="secondary" label={t('common.retry')} onPress={() => query.refetch()} />}
    </CentredMessage>
  );
}

/** Above data that could not be checked. Being offline needs no banner of its own: the screen's strip says so. */
export function StaleBanner({ query }: { query: ReadState }): ReactNode {
  const t = useTranslate();
  if (query.isPaused || !query.error) return null;
  if (!query.error.isTemporary) return <ProblemBanner problem={query.error} />;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 rounded-md bg-caution-tint px-3">
      <Text size="label" weight="regular" role="alert" className="shrink py-2">
        {t('common.errors.notUpdated')}
      </Text>
      <Touchable onPress={() => void query.refetch()} className="justify-center">
        <Text size="label" weight="bold" colour="caution" className="underline">
          {t('common.retry')}
        </Text>
      </Touchable>
    </View>
  );
}

interface LoadedProps<Data> {
  query: ReadState & { data: Data | undefined };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a read's data, even when a later check of it failed, unless the server now says that it is gone. */
export function Loaded<Data>({ query, skeleton, children }: LoadedProps<Data>): ReactNode {
  if (query.data === undefined || query.error?.code === 'not_found')
    return <NotLoaded query={query} skeleton={skeleton} />;
  return (
    <>
      <StaleBanner query={query} />
      {children(query.data)}
    </>
  );
}
