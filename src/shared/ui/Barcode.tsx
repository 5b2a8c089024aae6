import {PixelRatio, View} from 'react-native';
import BarcodeSvg from 'react-native-barcode-svg';

// Scanners need black on white in both themes, and a quiet zone on each side.
const BAR_COLOR = '#000000';
const BACKGROUND_COLOR = '#FFFFFF';
const QUIET_ZONE_MODULES = 10;

interface Props {
  value: string;
  maxWidth: number;
  height: number;
}

/** A Code 128 barcode with bars aligned to physical pixels. */
export function Barcode({value, maxWidth, height}: Props) {
  const usesCodeSetC = /^(\d\d)+$/.test(value);
  const symbolCount = usesCodeSetC ? value.length / 2 : value.length;
  // A symbol has 11 modules; the start, checksum and stop add 35.
  const moduleCount = symbolCount * 11 + 35 + 2 * QUIET_ZONE_MODULES;
  const pixelRatio = PixelRatio.get();
  const moduleWidth =
    Math.floor((maxWidth * pixelRatio) / moduleCount) / pixelRatio;

  return (
    <View
      aria-hidden
      testID="barcode"
      className="items-center self-center rounded-md py-2"
      style={{
        backgroundColor: BACKGROUND_COLOR,
        width: moduleCount * moduleWidth,
      }}>
      <BarcodeSvg
        value={value}
        format={usesCodeSetC ? 'CODE128C' : 'CODE128B'}
        singleBarWidth={moduleWidth}
        height={height}
        lineColor={BAR_COLOR}
        backgroundColor={BACKGROUND_COLOR}
      />
    </View>
  );
}
