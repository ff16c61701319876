import type { RequestStatus } from '@movematch/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '@/i18n';
import { Tag, Text, type Tone } from '@/ui';

const STATUS_TONES: Record<RequestStatus, Tone> = {
  submitted: 'info',
  inProgress: 'caution',
  contactAssigned: 'good',
  closed: 'neutral',
};

export function StatusTag({ status }: { status: RequestStatus }): ReactNode {
  const t = useTranslate();
  return <Tag label={t(`team.status.${status}`)} tone={STATUS_TONES[status]} />;
}

/** A card's first line. The status drops below a title that is too long to sit beside it. */
export function TitleAndStatus({ title, status }: { title: string; status: RequestStatus }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Text weight="semibold" className="shrink">
        {title}
      </Text>
      <StatusTag status={status} />
    </View>
  );
}
