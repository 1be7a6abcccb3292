import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { IconButton, SegmentedControl } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useMe } from '@/queries/me';
import { spacing } from '@/theme';

import { GameLibrary } from './GameLibrary';
import { VideoLibrary } from './VideoLibrary';

const SECTIONS = ['videos', 'games'] as const;

export function LibraryScreen({ navigation, route }: ScreenProps<'Library'>): ReactNode {
  const { t } = useTranslation();
  const isCoach = useMe().role === 'coach';
  const [section, setSection] = useState(route.params?.section ?? 'videos');
  const [system, setSystem] = useState(route.params?.system);
  const addButton =
    section === 'videos' ? (
      <IconButton
        icon="add"
        label={t('videoEditor.add')}
        onPress={() => navigation.navigate('AddVideo')}
      />
    ) : (
      <IconButton
        icon="add"
        label={t('games.add')}
        onPress={() => navigation.navigate('GameEditor')}
      />
    );
  const SectionContent = section === 'videos' ? VideoLibrary : GameLibrary;
  return (
    <Screen header={<StackHeader title={t('library.title')} action={isCoach && addButton} />}>
      <View style={styles.sections}>
        <SegmentedControl
          label={t('library.title')}
          options={SECTIONS}
          getOptionLabel={(option) => t(`library.${option}`)}
          value={section}
          onChange={setSection}
        />
      </View>
      <SectionContent system={system} onChangeSystem={setSystem} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
