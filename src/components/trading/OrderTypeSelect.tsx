import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, radii, sizes, spacing, useColors } from '../../theme';
import { AppText, IconTile, ListRow, Sheet, Touchable } from '../common';

const OPTIONS = [
  { type: 'market', icon: Zap },
  { type: 'limit', icon: Hourglass },
] as const;

export type OrderType = (typeof OPTIONS)[number]['type'];

type OrderTypeSelectProps = { value: OrderType; onChange: (type: OrderType) => void; disabled: boolean };

export function OrderTypeSelect({ value, onChange, disabled }: OrderTypeSelectProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('trading.orderType.title');
  const label = t(`trading.orderType.${value}`);

  function selectType(type: OrderType) {
    setIsOpen(false);
    onChange(type);
  }

  return (
    <>
      <Touchable
        accessibilityLabel={`${title}, ${label}`}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        style={styles.select}
      >
        <AppText variant="bodySmall" weight="semibold">
          {label}
        </AppText>
        <ChevronDown color={colors.textSecondary} size={sizes.iconSmall} />
      </Touchable>
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View>
          {OPTIONS.map(({ type, icon }) => (
            <ListRow
              key={type}
              leading={<IconTile icon={icon} />}
              title={t(`trading.orderType.${type}`)}
              subtitle={t(`trading.orderType.${type}Detail`)}
              isSelected={type === value}
              hasDivider={false}
              onPress={() => selectType(type)}
              testID={`order-type-${type}`}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  select: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
}));
