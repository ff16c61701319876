import { detailsRoutes, type ConversationDetails } from '@movematch/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { onReconnect, queryClient, useRead, type Problem } from '@/api';
import { useServerEvent } from '@/socket';
import { removeCalendarFiles } from '@/storage';

type Read<Data> = Pick<UseQueryResult<Data, Problem>, 'data' | 'error' | 'isPaused' | 'refetch'>;

/** Other reads keep their last answer through a refusal. Shared details must go, as they do after a block. */
export function withoutRefused<Data>({ data, error, isPaused, refetch }: Read<Data>): Read<Data> {
  const isRefused = error !== null && !error.isTemporary && error.code !== 'rate_limited';
  return { data: isRefused ? undefined : data, error, isPaused, refetch };
}

export function useSharedDetails(conversationId: string): Read<ConversationDetails> {
  return withoutRefused(useRead(detailsRoutes.read, { params: { id: conversationId } }));
}

function forgetUnshown(): void {
  queryClient.removeQueries({ queryKey: [detailsRoutes.read.topic], type: 'inactive' });
  removeCalendarFiles();
}

/** Open screens read again by themselves. A copy that none is showing would otherwise flash up when next opened. */
export function useForgetOldDetails(): void {
  useServerEvent('changed', ({ topics }) => topics.includes('details') && forgetUnshown());
  useEffect(() => onReconnect(forgetUnshown), []);
}
