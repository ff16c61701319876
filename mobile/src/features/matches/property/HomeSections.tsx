import { displayName, placeLabel, type Person, type PublicProperty } from '@movematch/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '@/i18n';
import { Avatar, Card, FoldToggle, Icon, Section, Tag, Text } from '@/ui';
import { SuburbMap } from './SuburbMap';

const FOLDED_LINES = 6;

export function Description({ text }: { text: string }): ReactNode {
  const t = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  const [shownHeight, setShownHeight] = useState(0);
  const [fullHeight, setFullHeight] = useState(0);
  if (!text) return null;
  return (
    <Section title={t('matches.property.about')}>
      <View className="overflow-hidden">
        {/* An unseen whole copy tells whether the fold hides anything, at any width and text size. */}
        <View
          aria-hidden
          pointerEvents="none"
          onLayout={({ nativeEvent }) => setFullHeight(nativeEvent.layout.height)}
          className="absolute inset-x-0 opacity-0"
        >
          <Text>{text}</Text>
        </View>
        <View onLayout={({ nativeEvent }) => setShownHeight(nativeEvent.layout.height)}>
          <Text colour="second" numberOfLines={isOpen ? undefined : FOLDED_LINES}>
            {text}
          </Text>
        </View>
        {(isOpen || fullHeight > shownHeight + 1) && (
          <FoldToggle
            label={t(isOpen ? 'matches.property.readLess' : 'matches.property.readMore')}
            isOpen={isOpen}
            onChange={setIsOpen}
          />
        )}
      </View>
    </Section>
  );
}

/** Without a map, the card still says where the home is. */
export function Location({ property, distance }: { property: PublicProperty; distance?: string }): ReactNode {
  const t = useTranslate();
  return (
    <Section title={t('matches.property.location')}>
      <Card flush>
        <SuburbMap centre={property} label={t('matches.property.mapOf', { suburb: property.suburb })} />
        <View className="flex-row items-center gap-3 p-4">
          <View className="h-11 w-11 items-center justify-center rounded-full bg-action-tint">
            <Icon name="location" colour="action-ink" />
          </View>
          <View className="flex-1">
            <Text weight="semibold">{placeLabel(property)}</Text>
            {distance && (
              <Text size="detail" colour="second">
                {distance}
              </Text>
            )}
            <Text size="detail" colour="second">
              {t('matches.property.suburbOnly')}
            </Text>
          </View>
        </View>
      </Card>
    </Section>
  );
}

export function Owner({ person, isVerified }: { person: Person; isVerified: boolean }): ReactNode {
  const t = useTranslate();
  return (
    <Section title={t('matches.property.owner')}>
      <Card>
        <View className="flex-row items-center gap-3">
          <Avatar name={person.firstName} />
          <View className="flex-1 gap-1">
            <Text weight="semibold">{displayName(person)}</Text>
            {isVerified && <Tag tone="good" icon="shield-checkmark" label={t('matches.property.verified')} />}
          </View>
        </View>
        <Text size="detail" colour="second">
          {t('matches.property.verifiedNote')}
        </Text>
      </Card>
    </Section>
  );
}
