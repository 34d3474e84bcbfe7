import { Image } from 'expo-image';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Stop, Text } from 'react-native-svg';
import mark from '../assets/mark.png';
import { useColors } from '../styles/theme';
import { type, WORDMARK_FONT } from '../styles/type';

export const Mark = ({ size }) => (
  <Image
    accessibilityLabel=""
    source={mark}
    style={{ width: size, height: size, borderRadius: size / 4 }}
  />
);

export function Wordmark() {
  const { t } = useTranslation();
  const colors = useColors();
  const gradient = useId();
  return (
    <View accessible role="img" aria-label={t('common.appName')}>
      <Svg width={136} height={36}>
        <Defs>
          <LinearGradient id={gradient} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0.25" stopColor={colors.primary} />
            <Stop offset="1" stopColor={colors.pink} />
          </LinearGradient>
        </Defs>
        <Text
          x="50%"
          y={27}
          textAnchor="middle"
          fontFamily={WORDMARK_FONT}
          fontSize={type.display.fontSize}
          fill={`url(#${gradient})`}
        >
          {t('common.appName')}
        </Text>
      </Svg>
    </View>
  );
}
