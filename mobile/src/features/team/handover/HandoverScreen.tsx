import { detailsRoutes, type Brief } from '@movematch/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useRead } from '@/api';
import { useChatSummary } from '@/features/chat';
import { useSharedDetails, withoutRefused } from '@/features/details';
import { useTranslate } from '@/i18n';
import { shareText } from '@/lib';
import { useServerEvent } from '@/socket';
import { Button, Callout, Card, FoldToggle, Loaded, Screen, Section, Text, toast, toastFailure } from '@/ui';
import { MyDetails, TheirDetails } from './SharedDetails';
import { briefText, missingLines } from './texts';

/** From a chat or a sale: what the two members have shared, and the brief that it makes for their agents. */
export function HandoverScreen(): ReactNode {
  const t = useTranslate();
  const { id } = useLocalSearchParams<{ id: string }>();
  const conversation = useChatSummary(id);
  const details = useSharedDetails(id);
  // The brief also follows the sales, so an earlier copy may hold terms that have been replaced.
  const brief = withoutRefused(useRead(detailsRoutes.brief, { params: { id } }, { gcTime: 0 }));
  useServerEvent('changed', ({ topics }) => topics.includes('sales') && brief.refetch());

  const name = conversation?.other?.firstName ?? '';
  const readOnlyReason = conversation?.readOnlyReason;
  return (
    <Screen title={t('details.title')} back={`/chat/${id}`}>
      {readOnlyReason ? (
        <Callout tone="neutral" icon="lock-closed-outline" message={t(`chat.readOnly.${readOnlyReason}`)} />
      ) : (
        <Loaded query={details}>
          {({ mine, theirs }) => (
            <>
              <MyDetails conversationId={id} name={name} mine={mine} />
              <TheirDetails name={name} theirs={theirs} />
              <Section title={t('details.brief.title')}>
                <Loaded query={brief}>
                  {(current) => <BriefCard brief={current} name={name} sharesAgent={mine.sharesAgent} />}
                </Loaded>
              </Section>
              <Callout tone="caution" {...t('details.bankWarning', { returnObjects: true })} />
            </>
          )}
        </Loaded>
      )}
    </Screen>
  );
}

function BriefCard({ brief, name, sharesAgent }: { brief: Brief; name: string; sharesAgent: boolean }): ReactNode {
  const t = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  if (brief.sales.length === 0) return <Callout message={t('details.brief.noSale')} />;

  const text = briefText(brief, name);
  const missing = missingLines(brief, name, 'brief');
  const share = (): Promise<void> =>
    shareText(t('details.text.heading'), text).then(
      (outcome) => (outcome === 'copied' ? toast(t('details.brief.copied')) : undefined),
      () => {
        setIsOpen(true);
        toastFailure(t('details.brief.shareFailed'));
      },
    );
  return (
    <Card>
      <Text colour="second">{t('details.brief.about')}</Text>
      {missing.length > 0 && (
        <Callout title={t('details.brief.missing')} message={missing.join('\n')}>
          {sharesAgent && brief.missing.mine.includes('agent') && (
            <Button kind="neutral" label={t('details.brief.chooseAgent')} onPress={() => router.dismissTo('/team')} />
          )}
        </Callout>
      )}
      <Button
        kind={brief.missing.mine.length > 0 ? 'secondary' : 'primary'}
        icon="share-outline"
        label={t('details.brief.share')}
        onPress={share}
      />
      <FoldToggle label={t('details.brief.read')} isOpen={isOpen} onChange={setIsOpen} />
      {isOpen && (
        <View className="rounded-md bg-field p-3">
          <Text size="label" weight="regular" selectable>
            {text}
          </Text>
        </View>
      )}
    </Card>
  );
}
