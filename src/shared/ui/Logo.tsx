import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {PIGEON} from '../assets/pigeon';

/** Designed for the header background colour. */
export function Logo({size}: {size: number}) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        {PIGEON.map(shape => (
          <Path key={shape.d} {...shape} />
        ))}
      </Svg>
    </View>
  );
}
