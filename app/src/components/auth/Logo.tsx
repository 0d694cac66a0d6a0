import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Image source={require('../../../assets/logo.png') as number} style={{ width: size, height: size }} />
    </View>
  );
}
