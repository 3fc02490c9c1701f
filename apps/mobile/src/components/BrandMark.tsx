import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

const mark = require('../../assets/mark.png') as number;

export function BrandMark(): ReactNode {
  return <Image source={mark} accessibilityLabel="" style={styles.mark} />;
}

const styles = StyleSheet.create({ mark: { width: 80, height: 80 } });
