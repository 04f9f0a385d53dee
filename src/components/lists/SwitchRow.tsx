import { Switch } from 'react-native';

import { colors } from '../../theme/tokens';
import type { IconComponent } from '../types';
import { ListRow } from './ListRow';

const TRACK_COLORS = { false: colors.borderStrong, true: colors.primary };

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  value: boolean;
  onValueChange(value: boolean): void;
}

export function SwitchRow({
  value,
  onValueChange,
  ...rowProps
}: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onValueChange}
          trackColor={TRACK_COLORS}
          thumbColor={colors.card}
          ios_backgroundColor={colors.borderStrong}
        />
      }
    />
  );
}
