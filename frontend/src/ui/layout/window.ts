import { useWindowDimensions } from 'react-native';

import { sizes } from '../theme';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wideFrom;
}

export function useIsShort(): boolean {
  return useWindowDimensions().height < sizes.shortBelow;
}

export function useIsNarrow(): boolean {
  return useWindowDimensions().width < sizes.narrowBelow;
}
