import { REQUEST_STATUSES, type RequestStep, type TeamRequest } from '@movematch/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { i18n, useTranslate } from '@/i18n';
import { formatInstant } from '@/lib';
import { Icon, Text } from '@/ui';
import { nameAndFirm } from './labels';

function explain({ status, cause, contact, reason }: RequestStep): string | undefined {
  if (cause === 'requested') return undefined;
  if (cause === 'someoneElse') {
    const askedAgain = i18n.t('team.timeline.someoneElse', { name: contact?.name });
    return reason ? `${askedAgain}: ${reason}` : askedAgain;
  }
  return status === 'closed' ? i18n.t(`team.timeline.closed.${cause}`) : contact && nameAndFirm(contact);
}

/** What has happened to a request and when, followed by the steps still to come. */
export function Timeline({ request }: { request: TeamRequest }): ReactNode {
  const t = useTranslate();
  const toCome = REQUEST_STATUSES.slice(REQUEST_STATUSES.indexOf(request.status) + 1, -1);
  const steps = [
    ...request.timeline.map((step) => ({ status: step.status, at: step.at, detail: explain(step) })),
    ...toCome.map((status) => ({ status, at: undefined, detail: undefined })),
  ];
  return (
    <View role="list" aria-label={t('team.timeline.label')}>
      {steps.map(({ status, at, detail }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View key={index} role="listitem" accessible className="flex-row gap-3">
            <View className="items-center">
              <Icon name={at ? 'checkmark-circle' : 'ellipse-outline'} colour={at ? 'action' : 'outline'} />
              {!isLast && <View className="w-0.5 flex-1 bg-hairline" />}
            </View>
            <View className={`flex-1 ${isLast ? '' : 'pb-3'}`}>
              <Text size="label" colour={at ? 'ink' : 'second'}>
                {t(`team.status.${status}`)}
              </Text>
              {detail ? <Text size="detail">{detail}</Text> : null}
              <Text size="note" colour="quiet">
                {at ? formatInstant(at) : t('team.timeline.toCome')}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}
