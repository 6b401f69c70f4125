import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { colors } from '@/ui/tokens';

/** On a phone a shape that is sized in percent keeps its first size, so the box does the stretching. */
const STRETCHED = { width: '100%', height: '100%', viewBox: '0 0 100 100', preserveAspectRatio: 'none' };

/** The picture above the form. It fills whatever room the form and the keyboard leave. */
export function Dusk(): ReactNode {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg {...STRETCHED}>
        <Defs>
          <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.ground} />
            <Stop offset="0.4" stopColor="#43254a" />
            <Stop offset="0.8" stopColor="#e07f3c" />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={95} fill="url(#sky)" />
      </Svg>
      <Svg width="64%" height="100%" viewBox="0 0 40 100" style={styles.sun}>
        <Circle cx={20} cy={60} r={19} fill="#ffd98a" opacity={0.12} />
        <Circle cx={20} cy={60} r={11} fill="#ffe2a8" />
      </Svg>
      <Svg {...STRETCHED} style={StyleSheet.absoluteFill}>
        <Path d="M0 68 14 56 27 65 38 60 56 73 78 66 100 72V100H0Z" fill="#5b3048" />
        <Path d="M0 76 20 70 44 81 70 75 86 79 100 74V100H0Z" fill="#2b1b31" />
        <Path d="M0 90Q24 81 52 89T100 87V101H0Z" fill={colors.ground} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ sun: { position: 'absolute', top: 0, right: 0 } });
