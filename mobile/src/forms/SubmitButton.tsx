import type { ComponentProps, ReactNode } from 'react';
import { Button, ProblemBanner } from '@/ui';
import type { Submission } from './useSubmission';

type SubmitButtonProps = Omit<ComponentProps<typeof Button>, 'onPress' | 'busy'> & { submission: Submission };

/** A form's main button, with whatever went wrong just above it. Pressing it again is the retry. */
export function SubmitButton({ submission, ...button }: SubmitButtonProps): ReactNode {
  return (
    <>
      <ProblemBanner problem={submission.problem} />
      <Button onPress={submission.submit} busy={submission.isBusy} {...button} />
    </>
  );
}
