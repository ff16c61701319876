import { groupDigits, MINUTE_MS, staffRoutes, TOTALS } from '@movematch/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRead, useServerNow } from '@/api';
import { useTranslate } from '@/i18n';
import { formatInstant } from '@/lib';
import { Card, Text } from '@/ui';

const NOT_YET_KNOWN = '–';

/** It has its full size from the start, so that the queues below it never move under a finger. */
export function TotalsCard(): ReactNode {
  const t = useTranslate();
  const now = useServerNow();
  const { data } = useRead(staffRoutes.totals);
  const isOld = data && now.getTime() - Date.parse(data.countedAt) > MINUTE_MS;
  return (
    <Card>
      <View role="list" aria-label={t('admin.totals.title')} className="flex-row flex-wrap gap-x-5 gap-y-2">
        {TOTALS.map((total) => (
          <View key={total} role="listitem" className="min-w-[28%]">
            <Text size="heading">{data ? groupDigits(data[total]) : NOT_YET_KNOWN}</Text>
            <Text size="detail" colour="second">
              {t(`admin.totals.${total}`)}
            </Text>
          </View>
        ))}
      </View>
      {isOld && (
        <Text size="note" colour="quiet">
          {t('admin.totals.countedAt', { time: formatInstant(data.countedAt) })}
        </Text>
      )}
    </Card>
  );
}
