import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import type { MockTrade, SetupTag } from '../../api/generated';
import { zTradeNote } from '../../api/generated/zod.gen';
import { useSaveTradeJournalMutation } from '../../store/api/journalApi';
import {
  AppText,
  Button,
  DiscardChangesDialog,
  ScreenScroll,
  showErrorToast,
  StickyFooter,
  TextField,
  useOnlineGuard,
} from '../common';
import { SetupTagChips } from './SetupTagChips';

const MAX_NOTE_LENGTH = zTradeNote.maxLength ?? undefined;

type JournalValues = { setupTag: SetupTag | null; entryNote: string; exitNote: string };

export function JournalForm({ trade }: { trade: MockTrade }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const checkOnline = useOnlineGuard();
  const [saveJournal, { isLoading, isSuccess }] = useSaveTradeJournalMutation();
  const { control, handleSubmit, formState } = useForm<JournalValues>({
    values: { setupTag: trade.setupTag, entryNote: trade.entryNote ?? '', exitNote: trade.exitNote ?? '' },
    // A refetch updates only the fields that the user has not edited.
    resetOptions: { keepDirtyValues: true },
  });
  const { dirtyFields, isDirty } = formState;

  // Runs after the render that disables the discard dialog.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  async function saveChanges({ setupTag, entryNote, exitNote }: JournalValues) {
    if (!isDirty) return navigation.goBack();
    if (!checkOnline(t('journal.offline'))) return;
    Keyboard.dismiss();
    const changes = {
      ...(dirtyFields.setupTag && { setupTag }),
      ...(dirtyFields.entryNote && { entryNote }),
      ...(dirtyFields.exitNote && { exitNote }),
    };
    const { error } = await saveJournal({ tradeId: trade.id, changes });
    if (error) showErrorToast(error, t);
  }

  const renderNoteField = (name: 'entryNote' | 'exitNote', label: string, placeholder: string) => (
    <Controller
      control={control}
      name={name}
      render={({ field: { value, onChange } }) => (
        <TextField
          label={label}
          placeholder={placeholder}
          value={value}
          onChangeText={onChange}
          maxLength={MAX_NOTE_LENGTH}
          hint={`${value.length}/${MAX_NOTE_LENGTH}`}
          multiline
        />
      )}
    />
  );

  return (
    <>
      <ScreenScroll isForm isSubmitting={isLoading}>
        <View>
          <AppText variant="bodySmall" weight="medium" color="textSecondary">
            {t('trading.plan.reason')}
          </AppText>
          <Controller
            control={control}
            name="setupTag"
            render={({ field: { value, onChange } }) => <SetupTagChips value={value} onChange={onChange} />}
          />
        </View>
        {renderNoteField('entryNote', t('journal.before'), t('journal.beforePrompt'))}
        {trade.status === 'closed' &&
          renderNoteField('exitNote', t('journal.after'), t('journal.afterPrompt'))}
      </ScreenScroll>
      <StickyFooter>
        <Button
          label={t('common.save')}
          isLoading={isLoading}
          onPress={() => void handleSubmit(saveChanges)()}
        />
      </StickyFooter>
      <DiscardChangesDialog hasUnsavedChanges={isDirty && !isSuccess} />
    </>
  );
}
