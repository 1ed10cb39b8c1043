import { TABLET_BREAKPOINT } from '@tidelane/theme';
import { useWindowDimensions } from 'react-native';

interface Layout {
  isTablet: boolean;
  width: number;
}

/** Follows the window, not the device, so a tablet in split view gets the phone layout. */
export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  return { isTablet: width >= TABLET_BREAKPOINT, width };
}
