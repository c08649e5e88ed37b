import type { ReactElement } from 'react';
import { ListRow, SegmentedControl } from '@/shared/components';
import type { IconName } from '@/shared/design/icons';

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  values: readonly Value[];
  getLabel: (value: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value extends string>({
  icon,
  title,
  values,
  getLabel,
  ...controlProps
}: ChoiceRowProps<Value>): ReactElement {
  const options = values.map((value) => ({ value, label: getLabel(value) }));
  return (
    <ListRow
      icon={icon}
      title={title}
      trailing={<SegmentedControl {...controlProps} label={title} options={options} />}
    />
  );
}
