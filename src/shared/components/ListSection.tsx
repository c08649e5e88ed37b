import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { spacing } from '../design/tokens';
import { AppText } from './AppText';
import { Card } from './Card';

interface ListSectionProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function ListSection({ title, children }: ListSectionProps): ReactElement {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText role="heading" variant="metadataStrong" color="textSecondary" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs },
});
