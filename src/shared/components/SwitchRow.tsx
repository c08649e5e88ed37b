import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';
import { StyleSheet, View } from 'react-native';

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'description'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so the target is large and a screen reader finds one control. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.description}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch value={value} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
