import { type ReactNode, useState } from 'react';
import { type Control, Controller, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { GamePhase, System } from '@/api/generated';
import { GameRequestSchema } from '@/api/generated/schemas.gen';
import { DiscardChangesGuard } from '@/components/DiscardChangesGuard';
import { RoundLengthSelect } from '@/components/games/RoundLengthSelect';
import { OptionalSelect } from '@/components/OptionalSelect';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import {
  Button,
  Chip,
  ChipGroup,
  ErrorNotice,
  Field,
  FieldPair,
  FormContent,
  FormTextField,
  Notice,
  TextField,
} from '@/components/ui';
import { useValidators } from '@/hooks/useValidators';
import { createId } from '@/lib/ids';
import type { ScreenProps } from '@/navigation/types';
import { useCreateGame, useUpdateGame } from '@/queries/games';
import { showToast } from '@/stores/toast';

import { type GameFormValues, parseTags, toFormValues, toGameRequest } from './formValues';
import { WinConditionFields } from './WinConditionFields';

const LIMITS = GameRequestSchema.properties;

function ClassificationFields({ control }: { control: Control<GameFormValues> }): ReactNode {
  const { t } = useTranslation();
  const system = useController({
    control,
    name: 'system',
    rules: { required: t('gameEditor.systemRequired') },
  });
  const phase = useController({ control, name: 'phase' }).field;
  const roundLength = useController({ control, name: 'roundLengthSec' }).field;
  return (
    <>
      <FieldPair>
        <OptionalSelect
          label={t('games.system')}
          emptyLabel={t('gameEditor.notSet')}
          options={Object.values(System)}
          getOptionLabel={(option) => t(`systems.${option}`)}
          value={system.field.value}
          onChange={system.field.onChange}
          errorMessage={system.fieldState.error?.message}
        />
        <RoundLengthSelect
          emptyLabel={t('gameEditor.notSet')}
          value={roundLength.value}
          onChange={roundLength.onChange}
        />
      </FieldPair>
      <Field label={t('games.phase')}>
        <ChipGroup>
          {Object.values(GamePhase).map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(`phases.${option}`)}
              isSelected={option === phase.value}
              onPress={() => phase.onChange(option)}
            />
          ))}
        </ChipGroup>
      </Field>
    </>
  );
}

function TagsField({ control }: { control: Control<GameFormValues> }): ReactNode {
  const { t } = useTranslation();
  const { validateText } = useValidators();

  function validateTags(tagText: string): string | undefined {
    const { maxItems, items } = LIMITS.tags;
    const tags = parseTags(tagText);
    const isInvalid = tags.length > maxItems || tags.some((tag) => validateText(tag, items));
    return isInvalid
      ? t('gameEditor.tagsLimit', { maxCount: maxItems, maxLength: items.maxLength })
      : undefined;
  }

  return (
    <Controller
      control={control}
      name="tagText"
      rules={{ validate: validateTags }}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          label={t('games.tags')}
          placeholder={t('gameEditor.tagsPlaceholder')}
          hint={t('gameEditor.tagsHint')}
          autoCapitalize="none"
          value={field.value}
          onChangeText={field.onChange}
          errorMessage={fieldState.error?.message}
        />
      )}
    />
  );
}

export function GameEditorScreen({ navigation, route }: ScreenProps<'GameEditor'>): ReactNode {
  const { game, isDuplicate } = route.params ?? {};
  const { t } = useTranslation();
  const createGame = useCreateGame();
  const updateGame = useUpdateGame();
  const [newGameId] = useState(createId);
  const editedGameId = isDuplicate ? undefined : game?.id;
  const mutation = editedGameId ? updateGame : createGame;
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      ...toFormValues(game),
      ...(isDuplicate && { title: t('gameEditor.copyTitle', { title: game?.title }) }),
    },
  });
  const hasFieldErrors = Object.keys(formState.errors).length > 0;

  function saveGame(values: GameFormValues): void {
    const body = toGameRequest(values);
    if (editedGameId) {
      updateGame.mutate({ path: { id: editedGameId }, body });
    } else {
      createGame.mutate({ body: { ...body, id: newGameId } });
    }
  }

  function showSavedGame(): void {
    showToast(t('gameEditor.saved'));
    // `popTo` replaces this screen if no Game Detail is below it.
    navigation.popTo('GameDetail', { gameId: editedGameId ?? newGameId });
  }

  return (
    <Screen
      header={<StackHeader isForm title={t(editedGameId ? 'gameEditor.edit' : 'gameEditor.new')} />}
      footer={
        <>
          {hasFieldErrors ? (
            <Notice tone="danger" message={t('gameEditor.checkFields')} />
          ) : (
            <ErrorNotice error={mutation.error} />
          )}
          <Button
            label={t('gameEditor.save')}
            isBusy={mutation.isPending}
            onPress={handleSubmit(saveGame)}
          />
        </>
      }
    >
      <FormContent>
        <FormTextField
          control={control}
          name="title"
          label={t('gameEditor.name')}
          placeholder={t('gameEditor.namePlaceholder')}
          limits={LIMITS.title}
        />
        <ClassificationFields control={control} />
        <WinConditionFields control={control} />
        <FormTextField
          control={control}
          name="startPosition"
          label={t('games.startPosition')}
          placeholder={t('gameEditor.startPositionPlaceholder')}
          limits={LIMITS.startPosition}
        />
        <FormTextField
          multiline
          control={control}
          name="description"
          label={t('games.description')}
          placeholder={t('gameEditor.descriptionPlaceholder')}
          limits={LIMITS.description}
        />
        <TagsField control={control} />
      </FormContent>
      <DiscardChangesGuard
        isDirty={formState.isDirty}
        isSaved={mutation.isSuccess}
        onSaved={showSavedGame}
      />
    </Screen>
  );
}
