import type { LucideIcon } from 'lucide-react-native';
import { IconTile, ListRow, Switch, useIsNarrowLayout } from '../common';

type SwitchRowProps = {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  hasDivider?: boolean;
};

export function SwitchRow({ icon, value, onValueChange, ...rowProps }: SwitchRowProps) {
  const isNarrow = useIsNarrowLayout();
  return (
    <ListRow
      {...rowProps}
      leading={!isNarrow && <IconTile icon={icon} />}
      trailing={<Switch value={value} onValueChange={onValueChange} accessibilityLabel={rowProps.title} />}
    />
  );
}
