import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

/** Logo paths in a 96 × 96 viewBox, in paint order. The app icons use them too. */
const LOGO_PATHS = [
  {fill: '#AFC1FA', d: 'M50 46C44 36 44 24 48 13c8 6 14 16 15 27z'},
  {
    fill: '#FFFFFF',
    d: 'M6 66l26-6C22 50 17 36 18 20c16 3 29 11 39 23 2-9 7-14 14-14 6 0 10 4 11 9l-1 6c0 20-13 31-31 31-4 0-8-1-11-2L20 83z',
  },
  {fill: '#F6B333', d: 'M81.6 36.5L92 42l-11 2.5z'},
  {
    fill: '#F6B333',
    d: 'M59 47c7 4 14 5 21.3 4l-1.3 4.8c-7 .8-14.5-.6-21.5-4.6z',
  },
  {fill: '#22397A', d: 'M73 35.5a2.2 2.2 0 1 0 0 4.4 2.2 2.2 0 0 0 0-4.4z'},
];

/** Designed for the header background colour. */
export function Logo({size}: {size: number}) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        {LOGO_PATHS.map(shape => (
          <Path key={shape.d} {...shape} />
        ))}
      </Svg>
    </View>
  );
}
