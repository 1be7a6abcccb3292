import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { CheckInRequestSchema } from '@/api/generated/schemas.gen';
import { Button, Card, Field, Notice, Row, Text, TextField, Touchable } from '@/components/ui';
import { useValidators } from '@/hooks/useValidators';
import { createId } from '@/lib/ids';
import { MOODS } from '@/lib/moods';
import { useSaveCheckIn } from '@/queries/checkIns';
import { useMe } from '@/queries/me';
import { defineAccountValue } from '@/stores/accountValues';
import { showToast } from '@/stores/toast';
import { spacing } from '@/theme';

import { MoodFace } from './MoodFace';

interface CheckInDraft {
  id: string;
  mood: number | null;
  note: string;
}

export const checkInDraft = defineAccountValue<CheckInDraft>('checkInDraft');

export function CheckInForm(): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const { validateText } = useValidators();
  const saveCheckIn = useSaveCheckIn();
  const draft = checkInDraft.useValue(me.id);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const note = draft?.note ?? '';
  const noteError = validateText(note, CheckInRequestSchema.properties.note);

  function updateDraft(changes: Partial<CheckInDraft>): void {
    checkInDraft.setValue(me.id, {
      ...(draft ?? { id: createId(), mood: null, note }),
      ...changes,
    });
  }

  function resetForm(): void {
    checkInDraft.setValue(me.id, undefined);
    setWasSubmitted(false);
    Keyboard.dismiss();
    showToast(t('checkIns.saved'));
  }

  function submitDraft(): void {
    setWasSubmitted(true);
    if (draft?.mood && !noteError) {
      saveCheckIn.mutate(
        { id: draft.id, mood: draft.mood, note: note.trim() },
        { onSuccess: resetForm },
      );
    }
  }

  return (
    <Card highlighted>
      <Text role="heading" variant="heading">
        {t('checkIns.question')}
      </Text>
      <Field
        label={t('checkIns.question')}
        isLabelHidden
        errorMessage={wasSubmitted && !draft?.mood ? t('checkIns.moodRequired') : undefined}
      >
        <Row role="radiogroup" aria-label={t('checkIns.question')} gap="none" align="flex-start">
          {MOODS.map(({ value, name }) => (
            <Touchable
              key={value}
              role="radio"
              aria-checked={value === draft?.mood}
              onPress={() => updateDraft({ mood: value })}
              style={styles.mood}
            >
              <MoodFace mood={value} size={46} isFilled={value === draft?.mood} />
              <Text
                variant="caption"
                color={value === draft?.mood ? 'text' : 'muted'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {t(`checkIns.moods.${name}`)}
              </Text>
            </Touchable>
          ))}
        </Row>
      </Field>
      <TextField
        multiline
        label={t('checkIns.note')}
        isLabelHidden
        placeholder={t('checkIns.notePlaceholder')}
        value={note}
        onChangeText={(text) => updateDraft({ note: text })}
        errorMessage={noteError}
      />
      {saveCheckIn.isError && <Notice tone="danger" message={t('sync.storageFailed')} />}
      <Row>
        <Text flex variant="secondary" color="muted">
          {t('checkIns.visibility')}
        </Text>
        <Button
          size="small"
          label={t('checkIns.send')}
          disabled={!draft}
          isBusy={saveCheckIn.isPending}
          onPress={submitDraft}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  mood: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
