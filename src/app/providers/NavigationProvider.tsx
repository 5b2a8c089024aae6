import {NavigationContainer, type Theme} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {FONTS, PALETTES} from '@/components/ui/theme';
import {useColors} from '@/components/ui/useColors';

// Each weight is a separate font family, so `fontWeight` stays normal.
const createFontStyle = (fontFamily: string) => ({
  fontFamily,
  fontWeight: 'normal' as const,
});

export function NavigationProvider({children}: {children: ReactNode}) {
  const colors = useColors();
  const theme: Theme = {
    dark: colors === PALETTES.dark,
    colors: {
      primary: colors.brand,
      background: colors.background,
      card: colors.card,
      text: colors.foreground,
      border: colors.divider,
      notification: colors.amber,
    },
    fonts: {
      regular: createFontStyle(FONTS.regular),
      medium: createFontStyle(FONTS.semibold),
      bold: createFontStyle(FONTS.semibold),
      heavy: createFontStyle(FONTS.bold),
    },
  };
  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      {children}
    </NavigationContainer>
  );
}
