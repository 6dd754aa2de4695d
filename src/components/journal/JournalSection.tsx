import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MockTrade } from '../../api/generated';
import { spacing } from '../../theme';
import { AppText, Card, SectionHeader, Tag, TextButton } from '../common';

type JournalEntryProps = { label: string; tag?: string; note: string | null; placeholder?: string };

function JournalEntry({ label, tag, note, placeholder }: JournalEntryProps) {
  const text = note ?? placeholder;
  return (
    <View accessible style={styles.entry}>
      <View style={styles.labelRow}>
        <AppText variant="bodySmall" color="textTertiary">
          {label}
        </AppText>
        {tag !== undefined && <Tag label={tag} />}
      </View>
      {text !== undefined && <AppText color={note === null ? 'textTertiary' : 'textPrimary'}>{text}</AppText>}
    </View>
  );
}

export function JournalSection({ trade }: { trade: MockTrade }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setupTag, entryNote, exitNote } = trade;
  return (
    <>
      <SectionHeader
        title={t('journal.title')}
        action={
          <TextButton
            isTrailing
            label={t('common.edit')}
            accessibilityLabel={t('journal.edit')}
            onPress={() => navigation.navigate('TradeJournal', { tradeId: trade.id })}
          />
        }
      />
      <Card testID="journal">
        <JournalEntry
          label={t('journal.before')}
          tag={setupTag ? t(`journal.setupTag.${setupTag}`) : undefined}
          note={entryNote}
          placeholder={setupTag ? undefined : t('journal.noReason')}
        />
        {trade.status === 'closed' && (
          <JournalEntry label={t('journal.after')} note={exitNote} placeholder={t('journal.afterPrompt')} />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.xs },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
