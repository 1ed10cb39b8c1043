import { ROLES, type Role } from '@tidelane/domain/model/member';
import { capitalize } from 'es-toolkit';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../ui/createStyles';
import { Field } from '../../ui/Field';
import { OptionRow, type OptionContent } from '../../ui/OptionRow';

const ROLE_DETAILS: Record<Role, Pick<OptionContent, 'icon' | 'description'>> = {
  admin: {
    icon: ShieldCheck,
    description: 'Does all that a member does, and manages people, projects, columns and labels.',
  },
  member: {
    icon: Pencil,
    description: 'Sees every project. Adds, edits and moves tasks, comments and logs time.',
  },
  viewer: {
    icon: Eye,
    description: 'Sees every project, comment and report, for all clients. Changes nothing.',
  },
};

interface RoleOptionsProps {
  value: Role;
  onChange(role: Role): void;
}

/** The three roles, each with what it can see and do. */
export function RoleOptions({ value, onChange }: RoleOptionsProps): ReactElement {
  const styles = useStyles();
  return (
    <Field label="Role">
      <View role="radiogroup" aria-label="Role" style={styles.group}>
        {ROLES.map(role => (
          <View key={role} style={[styles.option, role === value && styles.selected]}>
            <OptionRow
              role="radio"
              option={{ label: capitalize(role), ...ROLE_DETAILS[role] }}
              isSelected={role === value}
              onPress={() => onChange(role)}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  group: { gap: spacing.sm },
  option: { borderWidth: 1, borderColor: colors.borderStrong, borderRadius: radii.control },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandTint },
}));
