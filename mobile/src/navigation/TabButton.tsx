import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import type { TabRoutes } from '../store/routes';
import { createStyles } from '../ui/createStyles';
import { Icon, type IconComponent } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useMaxFontScale } from '../ui/useMaxFontScale';

const TABS: Record<keyof TabRoutes, { label: string; icon: IconComponent }> = {
  Projects: { label: 'Projects', icon: SquareKanban },
  MyWork: { label: 'My work', icon: CircleCheckBig },
  Team: { label: 'Team', icon: Users },
  More: { label: 'More', icon: LayoutGrid },
};

/** The bar has a fixed height, so its labels scale less than the content's text. */
const MAX_FONT_SCALE = 1.2;

interface TabButtonProps {
  name: keyof TabRoutes;
  isSelected: boolean;
  isInRail: boolean;
  onPress(): void;
}

/** One destination of the tab bar. */
export function TabButton({ name, isSelected, isInRail, onPress }: TabButtonProps): ReactElement {
  const styles = useStyles();
  const maxFontScale = useMaxFontScale(MAX_FONT_SCALE);
  const { label, icon } = TABS[name];
  const color = isSelected ? 'brand' : 'muted';
  return (
    <Touchable
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[
        styles.button,
        isInRail ? styles.inRail : styles.inBar,
        isInRail && isSelected && styles.selectedInRail,
      ]}
    >
      <Icon icon={icon} size="lg" color={color} />
      <Text variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={maxFontScale}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  button: { alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  inBar: { flex: 1 },
  inRail: { width: 72, height: 60, borderRadius: radii.control },
  selectedInRail: { backgroundColor: colors.brandTint },
}));
