import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useTheme } from '../../contexts/ThemeProvider';
import { useFormat } from '../../hooks/useFormat';
import { placeOnBar, SIDE_SHARE, type PriceRange } from '../../utils/priceScale';
import { radius } from '../../utils/theme';

interface PriceBarProps {
  range: PriceRange;
  askedCents: number;
  offerCents: number | null;
}

interface PinProps {
  label: string;
  place: number;
  color: string;
  below?: boolean;
}

/** The same figures stand around the drawing at any text size. */
const MAX_TEXT_SCALE = 1.15;
const POINTER_SIZE = 7;

function Pin({ label, place, color, below }: PinProps): ReactNode {
  return (
    <View style={below && styles.below}>
      <View style={styles.line}>
        <View style={{ flexGrow: place }} />
        <Text variant="label" maxFontSizeMultiplier={MAX_TEXT_SCALE} style={{ color }}>
          {label}
        </Text>
        <View style={{ flexGrow: 1 - place }} />
      </View>
      <View
        style={[
          styles.pointer,
          below && styles.upwards,
          { left: `${place * 100}%`, borderTopColor: color, borderLeftColor: `${color}00`, borderRightColor: `${color}00` },
        ]}
      />
    </View>
  );
}

function standingOf(cents: number, { lowCents, highCents }: PriceRange): 'below' | 'within' | 'above' {
  if (cents < lowCents) return 'below';
  return cents > highCents ? 'above' : 'within';
}

export function PriceBar({ range, askedCents, offerCents }: PriceBarProps): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { tones, text } = useTheme();
  const asked = { price: money(askedCents) };
  return (
    <View accessible role="img" aria-label={t(`price.standing.${standingOf(askedCents, range)}`, asked)}>
      <Pin label={t('price.asked', asked)} place={placeOnBar(askedCents, range)} color={text} />
      <View style={[styles.track, { backgroundColor: tones.neutral.tint }]}>
        <View style={[styles.range, { backgroundColor: tones.success.tint, borderColor: tones.success.ink }]}>
          {[range.lowCents, range.highCents].map((cents, index) => (
            <Text
              key={index}
              variant="caption"
              tone="success"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
              style={styles.bound}
            >
              {money(cents)}
            </Text>
          ))}
        </View>
      </View>
      {offerCents !== null && (
        <Pin below label={t('price.offer', { price: money(offerCents) })} place={placeOnBar(offerCents, range)} color={tones.accent.ink} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  below: { flexDirection: 'column-reverse' },
  line: { flexDirection: 'row' },
  pointer: {
    width: 0,
    marginVertical: 2,
    marginLeft: -POINTER_SIZE,
    borderTopWidth: POINTER_SIZE + 2,
    borderLeftWidth: POINTER_SIZE,
    borderRightWidth: POINTER_SIZE,
  },
  upwards: { transform: [{ rotate: '180deg' }] },
  track: { alignItems: 'center', borderRadius: radius.pill },
  range: {
    width: `${(1 - 2 * SIDE_SHARE) * 100}%`,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radius.sm,
  },
  bound: { fontWeight: '600' },
});
