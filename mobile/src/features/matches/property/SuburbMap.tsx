import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle } from 'react-native-maps';
import { config } from '@/config';
import { usePalette } from '@/theme';

// A wide circle in place of a pin, which would be taken for the home itself.
const RADIUS_METRES = 1200;
const SPAN_DEGREES = 0.05;

interface SuburbMapProps {
  centre: { lat: number; lng: number };
  label: string;
}

export function SuburbMap({ centre: { lat: latitude, lng: longitude }, label }: SuburbMapProps): ReactNode {
  const { action } = usePalette();
  if (!config.canShowMap) return null;
  return (
    // It takes no touches, so a thumb that lands on it still scrolls the page.
    <View accessible role="img" aria-label={label} pointerEvents="none" className="h-48">
      <MapView
        liteMode
        toolbarEnabled={false}
        region={{ latitude, longitude, latitudeDelta: SPAN_DEGREES, longitudeDelta: SPAN_DEGREES }}
        style={StyleSheet.absoluteFill}
      >
        <Circle
          center={{ latitude, longitude }}
          radius={RADIUS_METRES}
          strokeColor={action}
          fillColor={`${action}33`}
        />
      </MapView>
    </View>
  );
}
