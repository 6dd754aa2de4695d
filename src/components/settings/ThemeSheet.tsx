import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { THEME_PREFERENCES, themeChanged } from '../../store/appearanceSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { ListRow, Sheet } from '../common';

export function ThemeSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedTheme = useAppSelector((state) => state.appearance.theme);
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('settings.theme.title')}>
      <View>
        {THEME_PREFERENCES.map((theme) => (
          <ListRow
            key={theme}
            title={t(`settings.theme.${theme}`)}
            subtitle={theme === 'system' ? t('settings.theme.systemHint') : undefined}
            isSelected={theme === selectedTheme}
            onPress={() => dispatch(themeChanged(theme))}
          />
        ))}
      </View>
    </Sheet>
  );
}
