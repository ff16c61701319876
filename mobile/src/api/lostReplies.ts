import { NoReply, toProblem } from './problem';

/**
 * For an action that the server refuses the second time, such as spending a reset code. Once a reply has been lost,
 * any failure may only mean that the action has been done, so `confirm` looks for its result before that is believed.
 * `confirm` fails when there is none. Keep the returned function for as long as the member may try again.
 */
export function trueOutcomeOf<Input, Result>(
  send: (input: Input) => Promise<Result>,
  confirm: (input: Input) => Promise<Result>,
): (input: Input) => Promise<Result> {
  let wasReplyLost = false;
  return async (input) => {
    try {
      return await send(input);
    } catch (failure) {
      wasReplyLost ||= failure instanceof NoReply;
      if (!wasReplyLost) throw failure;
      return confirm(input).catch((doubt: unknown) => {
        throw toProblem(doubt).isTemporary ? doubt : failure;
      });
    }
  };
}

/** After a lost reply, `find` looks once for what the change would have left. The failure stands if it finds nothing. */
export function orFindResult<Result>(
  sending: Promise<Result>,
  find: () => Promise<Result | undefined>,
): Promise<Result> {
  return sending.catch(async (failure: unknown) => {
    const found = failure instanceof NoReply ? await find().catch(() => undefined) : undefined;
    if (found === undefined) throw failure;
    return found;
  });
}

/** For a change that is safe to repeat: after a lost reply it is sent once more. */
export function resendingIfLost<Result>(send: () => Promise<Result>): Promise<Result> {
  return orFindResult(send(), send);
}
