import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme/tokens';
import { Text } from '../basics/Text';
import { Card } from '../layout/Card';

export function Divider() {
  return <View style={styles.divider} />;
}

export function SectionTitle({ title }: { title: string }) {
  return (
    <Text
      variant="secondary"
      weight="semiBold"
      color={colors.textSecondary}
      accessibilityRole="header"
      style={styles.label}
    >
      {title}
    </Text>
  );
}

interface ListSectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function ListSection({ title, footer, children }: ListSectionProps) {
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionTitle title={title} />}
      <Card isPadded={false}>
        {Children.map(Children.toArray(children), (row, index) => (
          <>
            {index > 0 && <Divider />}
            {row}
          </>
        ))}
      </Card>
      {footer !== undefined && (
        <Text
          variant="caption"
          color={colors.textSecondary}
          style={styles.label}
        >
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  label: { paddingHorizontal: spacing.xs },
  divider: { height: 1, backgroundColor: colors.page },
});
