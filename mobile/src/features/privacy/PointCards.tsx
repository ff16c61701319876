import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Section, Text } from '@/ui';

interface PointCardsProps {
  sections: readonly { title: string; points: readonly string[] }[];
}

/** Reading matter: a card for each heading, with its points as a list. */
export function PointCards({ sections }: PointCardsProps): ReactNode {
  return (
    <View className="gap-3">
      {sections.map(({ title, points }) => (
        <Card key={title}>
          <Section title={title}>
            <View role="list" className="gap-2">
              {points.map((point) => (
                <View key={point} role="listitem" className="flex-row gap-2">
                  <Text aria-hidden colour="quiet">
                    •
                  </Text>
                  <Text colour="second" className="flex-1">
                    {point}
                  </Text>
                </View>
              ))}
            </View>
          </Section>
        </Card>
      ))}
    </View>
  );
}
