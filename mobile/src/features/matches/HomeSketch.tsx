import type { PropertyType } from '@movematch/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text, type IconName } from '@/ui';

const SHAPES: Record<PropertyType, IconName> = {
  house: 'home',
  townhouse: 'home',
  villa: 'home',
  unit: 'business',
  apartment: 'business',
  land: 'leaf',
};

interface HomeSketchProps {
  type: PropertyType;
  caption?: string;
  size?: number;
  className: string;
}

/** A plain drawing, for where there is no photo to show. */
export function HomeSketch({ type, caption, size = 56, className }: HomeSketchProps): ReactNode {
  return (
    <View className={`justify-end bg-action-tint ${className}`}>
      <View className="z-10 -mb-2 items-center">
        <Icon name={SHAPES[type]} size={size} colour="action" />
      </View>
      <View className="min-h-[30%] items-center bg-good-tint pb-2 pt-3">
        {caption && (
          <Text size="note" colour="second">
            {caption}
          </Text>
        )}
      </View>
    </View>
  );
}
