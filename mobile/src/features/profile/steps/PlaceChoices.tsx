import { placeLabel, type Place } from '@movematch/domain';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '@/i18n';
import { Icon, Text, Touchable } from '@/ui';
import { searchPlaces } from './places';

export const SUBURB_INPUT = { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'off' } as const;

interface PlaceChoicesProps {
  label: string;
  places: Place[];
  onChoose: (place: Place) => void;
}

export function PlaceChoices({ label, places, onChoose }: PlaceChoicesProps): ReactNode {
  return (
    <View role="group" aria-label={label} className="overflow-hidden rounded-md border border-hairline">
      {places.map((place, index) => (
        <Touchable
          key={placeLabel(place)}
          onPress={() => onChoose(place)}
          className={`flex-row items-center gap-2 border-hairline p-3 ${index > 0 ? 'border-t' : ''}`}
        >
          <Icon name="add-circle-outline" colour="action-ink" />
          <Text className="flex-1">{placeLabel(place)}</Text>
        </Touchable>
      ))}
    </View>
  );
}

/** Suburbs for what has been typed so far. Typing never waits for the search. */
export function PlaceResults({ text, onChoose }: { text: string } & Pick<PlaceChoicesProps, 'onChoose'>): ReactNode {
  const t = useTranslate();
  const query = useDeferredValue(text.trim());
  const places = useMemo(() => (query ? searchPlaces(query) : []), [query]);
  if (!query) return null;
  return (
    <View className="mb-3">
      {places.length > 0 ? (
        <PlaceChoices label={t('profile.suburbs.results')} places={places} onChoose={onChoose} />
      ) : (
        <Text size="detail" colour="second" role="status">
          {t('profile.suburbs.none')}
        </Text>
      )}
    </View>
  );
}
