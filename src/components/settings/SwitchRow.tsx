import type { LucideIcon } from 'lucide-react-native';
import { IconTile, ListRow, Switch } from '../common';

type SwitchRowProps = {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  hasDivider?: boolean;
};

export function SwitchRow({ icon, value, onValueChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={icon} />}
      trailing={<Switch value={value} onValueChange={onValueChange} accessibilityLabel={rowProps.title} />}
    />
  );
}
