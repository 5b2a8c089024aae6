import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {formatCode} from '@domain/format';
import {Text} from '@/components/ui/Text';
import {Barcode} from './Barcode';

// Screen padding plus card padding, both sides.
const HORIZONTAL_PADDING = 64;
const MAX_WIDTH = 400;

interface Props {
  name: string;
  hint: string;
  code: string;
  /** Shows each group of four characters on its own line. */
  enlarged?: boolean;
}

// Approximate advance widths of Inter Bold, in em.
const estimateWidthEm = (text: string) =>
  [...text].reduce(
    (sum, char) =>
      sum + (/\d/.test(char) ? 0.7 : /[MW]/.test(char) ? 1.08 : 0.82),
    0,
  );

/** Renders `code` as large text and a barcode, sized for a `Card`. */
export function CounterCode({name, hint, code, enlarged}: Props) {
  const width = Math.min(
    useWindowDimensions().width - HORIZONTAL_PADDING,
    MAX_WIDTH,
  );
  const fontSize = Math.floor(
    width / (estimateWidthEm(enlarged ? code.slice(0, 4) : code) + 0.7),
  );
  const lineHeight = Math.ceil(fontSize * 1.2);

  return (
    <View className="gap-1">
      <Text variant="small" tone="muted" className="text-center">
        {name} · {hint}
      </Text>
      <View
        accessible
        role="img"
        aria-label={`${name}: ${[...code].join(', ')}`}>
        <Text
          testID="counter-code"
          variant="display"
          allowFontScaling={false}
          className="text-center"
          style={[styles.figures, {fontSize, lineHeight}]}>
          {enlarged ? formatCode(code).replace(' ', '\n') : formatCode(code)}
        </Text>
      </View>
      <Barcode value={code} maxWidth={width} height={enlarged ? 150 : 80} />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {fontVariant: ['tabular-nums'], letterSpacing: 1},
});
