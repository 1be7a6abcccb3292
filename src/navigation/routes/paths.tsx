import { formOptions, playerOptions, Stack } from '@/navigation/Stack';
import { PathEditorScreen } from '@/screens/paths/PathEditorScreen';
import { PathScreen } from '@/screens/paths/PathScreen';
import { PathsScreen } from '@/screens/paths/PathsScreen';

export type PathParams = {
  Paths: undefined;
  /** Without `stepId`, the first step that is not completed is expanded. */
  Path: { pathId: string; stepId?: string };
  PathEditor: { pathId: string } | undefined;
};

export const pathRoutes = (
  <>
    <Stack.Screen name="Paths" getComponent={() => PathsScreen} />
    <Stack.Screen name="Path" getComponent={() => PathScreen} options={playerOptions} />
    <Stack.Screen name="PathEditor" getComponent={() => PathEditorScreen} options={formOptions} />
  </>
);
