import {
  contactKey,
  detailsRoutes,
  type ConversationDetails,
  type ShareableDetail,
  type SharedDetails,
} from '@movematch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { i18n, useTranslate } from '@/i18n';
import { Button, Card, Section, Text, toast, useToastedAction } from '@/ui';
import { agentText } from './texts';

interface Line {
  detail: ShareableDetail;
  label: string;
  value: string;
}

function linesOf({ legalName, phone, address, sellingAgent, buyingAgent }: SharedDetails): Line[] {
  const line = (
    detail: ShareableDetail,
    value: string | null,
    label: string = i18n.t(`details.label.${detail}`),
  ): Line[] => (value ? [{ detail, label, value }] : []);
  const isOneAgent = sellingAgent && buyingAgent && contactKey(sellingAgent) === contactKey(buyingAgent);
  const agents = isOneAgent
    ? line('agent', agentText(sellingAgent))
    : [
        ...line('agent', sellingAgent && agentText(sellingAgent), i18n.t('details.agentFor.selling')),
        ...line('agent', buyingAgent && agentText(buyingAgent), i18n.t('details.agentFor.buying')),
      ];
  return [...line('legalName', legalName), ...line('phone', phone), ...line('address', address), ...agents];
}

/** Also what is promised but cannot be seen yet, so that it too can be taken back. */
function myLines(mine: ConversationDetails['mine']): Line[] {
  const lines = linesOf(mine);
  if (mine.heldAddress) lines.push({ detail: 'address', label: i18n.t('details.mine.held'), value: mine.heldAddress });
  if (mine.sharesAgent && !mine.sellingAgent && !mine.buyingAgent)
    lines.push({ detail: 'agent', label: i18n.t('details.label.agent'), value: i18n.t('details.mine.noAgentYet') });
  return lines;
}

function DetailLine({ label, value }: Line): ReactNode {
  return (
    <View className="max-w-full shrink grow">
      <Text size="detail" colour="second">
        {label}
      </Text>
      <Text weight="medium" selectable>
        {value}
      </Text>
    </View>
  );
}

export function TheirDetails({ name, theirs }: { name: string; theirs: SharedDetails }): ReactNode {
  const t = useTranslate();
  const lines = linesOf(theirs);
  if (lines.length === 0) return null;
  return (
    <Section title={t('details.theirs.title', { name })}>
      <Card>
        {lines.map((line) => (
          <DetailLine key={line.label} {...line} />
        ))}
      </Card>
    </Section>
  );
}

interface MyDetailsProps {
  conversationId: string;
  name: string;
  mine: ConversationDetails['mine'];
}

export function MyDetails({ conversationId: id, name, mine }: MyDetailsProps): ReactNode {
  const t = useTranslate();
  const change = useToastedAction(detailsRoutes.change, {
    onSuccess: () => toast(t('details.mine.takenBack', { name })),
  });
  const takeBack = (detail: ShareableDetail): void =>
    change.mutate({ params: { id }, body: { [detail]: detail === 'agent' ? false : null } });
  const lines = myLines(mine);
  return (
    <Section title={t('details.mine.title', { name })}>
      <Card>
        {lines.length === 0 && <Text colour="second">{t('details.mine.nothing')}</Text>}
        {lines.map((line) => (
          <View key={line.label} className="flex-row flex-wrap items-center gap-x-4">
            <DetailLine {...line} />
            <Button
              kind="plain"
              label={t('details.mine.takeBack')}
              aria-label={t('details.mine.takeBackDetail', { detail: line.label })}
              onPress={() => takeBack(line.detail)}
              className="-mx-4"
            />
          </View>
        ))}
        <Button
          kind={lines.length === 0 ? 'primary' : 'secondary'}
          label={t(lines.length === 0 ? 'details.mine.share' : 'details.mine.change')}
          onPress={() => router.push(`/chat/${id}/share`)}
        />
      </Card>
    </Section>
  );
}
