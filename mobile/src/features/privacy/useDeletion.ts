import { privacyRoutes, type Deletion } from '@movematch/domain';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { NoReply, request, toProblem, type Problem } from '@/api';
import { useOptionalUser, wipeSession } from '@/auth';

const RECHECK_MS = 2000;

export interface DeletionRequest {
  send: () => void;
  isSending: boolean;
  /** True from a lost reply until the server has said whether the request arrived. */
  isUnconfirmed: boolean;
  receipt: Deletion | undefined;
  problem: Problem | null;
}

/** The account has gone whatever happens here, and the stores are emptied before anything that can fail. */
async function leave(deletion: Deletion): Promise<Deletion> {
  await wipeSession().catch(() => undefined);
  return deletion;
}

/** Null when the request has not arrived. */
function findReceipt(id: string): Promise<Deletion | null> {
  return request(privacyRoutes.deletionReceipt, { params: { id } }).then(leave, (failure: unknown) => {
    if (toProblem(failure).code !== 'not_found') throw failure;
    return null;
  });
}

/** The request ends the session, so after a lost reply only its receipt can say that it worked. */
export function useDeletion(): DeletionRequest {
  const [id] = useState(() => randomUUID());
  const [wasReplyLost, setWasReplyLost] = useState(false);
  const sending = useMutation({
    mutationFn: () => request(privacyRoutes.requestDeletion, { query: { id } }).then(leave),
    onError: (problem) => setWasReplyLost((was) => was || problem instanceof NoReply),
  });
  const { mutate: check, data: found, isPending, isError } = useMutation({ mutationFn: findReceipt });

  // Again at each failure and on being signed out, since a slow request can arrive after the first look.
  const isSignedIn = Boolean(useOptionalUser());
  const isInDoubt = wasReplyLost && !found;
  useEffect(() => {
    if (isInDoubt) check(id);
  }, [isInDoubt, isSignedIn, sending.error, check, id]);
  useEffect(() => {
    if (!isError) return undefined;
    const timer = setInterval(() => check(id), RECHECK_MS);
    return () => clearInterval(timer);
  }, [isError, check, id]);

  return {
    send: () => sending.mutate(),
    isSending: sending.isPending,
    isUnconfirmed: isPending || isError,
    receipt: sending.data ?? found ?? undefined,
    problem: sending.error,
  };
}
