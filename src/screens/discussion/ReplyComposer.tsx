import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PostResponse } from '@/api/generated';
import { PostRequestSchema } from '@/api/generated/schemas.gen';
import { MessageComposer } from '@/components/MessageComposer';
import { Column, ErrorNotice, IconButton, Row } from '@/components/ui';
import { spacing } from '@/theme';

import { useMentionInput } from './useMentionInput';
import { buildPostRequest, usePostDraft } from './usePostDraft';

interface ReplyComposerProps {
  post: PostResponse;
  onPosted: () => void;
}

export function ReplyComposer({ post: { id, coachId }, onPosted }: ReplyComposerProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { values, updateValues, submitDraft, mutation } = usePostDraft(coachId, id);
  const { inputRef, handleChangeText, suggestions } = useMentionInput(
    coachId,
    values,
    updateValues,
  );
  return (
    <>
      <ErrorNotice error={mutation.error} />
      {suggestions}
      <Row gap="xs" align="flex-end">
        <IconButton
          icon="videocam-outline"
          label={t('discussion.replyWithVideo')}
          onPress={() => navigate('NewPost', { coachId, parentPostId: id })}
          style={styles.videoButton}
        />
        <Column flex>
          <MessageComposer
            inputRef={inputRef}
            label={t('discussion.reply.field')}
            limits={PostRequestSchema.properties.body}
            value={values.body}
            isBusy={mutation.isPending}
            onChangeText={handleChangeText}
            onSend={() => submitDraft(buildPostRequest(values), onPosted)}
          />
        </Column>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  videoButton: { marginBottom: spacing.xs, marginLeft: -spacing.sm },
});
