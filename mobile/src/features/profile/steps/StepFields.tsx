import type { ReactNode } from 'react';
import { AreasStep } from './AreasStep';
import { HomeStep } from './HomeStep';
import type { Step, StepProps } from './stepForm';
import { TimeframeStep } from './TimeframeStep';
import { WantedStep } from './WantedStep';

const FIELDS = { home: HomeStep, wanted: WantedStep, areas: AreasStep, timeframe: TimeframeStep };

/** The same fields serve onboarding and editing. */
export function StepFields({ step, ...props }: StepProps & { step: Step }): ReactNode {
  const Fields = FIELDS[step];
  return <Fields {...props} />;
}
