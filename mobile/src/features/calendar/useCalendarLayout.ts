import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { ContentWidthContext } from '../../ui/useContentInsets';

const MIN_WIDTH_FOR_TITLES = 640;
/** In a narrower window, a card's margins leave less than a touch target for each day. */
const MIN_WIDTH_FOR_MARGINS = 360;

interface CalendarLayout {
  /** The cells list task titles, where a narrow grid has dots. */
  hasTitles: boolean;
  /** The day's tasks are beside the grid, not below it. */
  isSideBySide: boolean;
  /** The grid spans the window, without side margins. */
  isFullWidth: boolean;
}

export function useCalendarLayout(): CalendarLayout {
  const width = useContext(ContentWidthContext);
  const { height } = useWindowDimensions();
  const hasTitles = width >= MIN_WIDTH_FOR_TITLES;
  return {
    hasTitles,
    isSideBySide: hasTitles && width > height,
    isFullWidth: width < MIN_WIDTH_FOR_MARGINS,
  };
}
