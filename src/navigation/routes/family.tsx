import type { ChildResponse, GymChildResponse } from '@/api/generated';
import { formOptions, Stack } from '@/navigation/Stack';
import { ChildClassesScreen } from '@/screens/family/ChildClassesScreen';
import { ChildDetailScreen } from '@/screens/family/ChildDetailScreen';
import { ChildEditorScreen } from '@/screens/family/ChildEditorScreen';
import { ChildRankScreen } from '@/screens/kids/ChildRankScreen';
import { KidsScreen } from '@/screens/kids/KidsScreen';
import { ParentResourcesScreen } from '@/screens/kids/ParentResourcesScreen';

export type FamilyParams = {
  ChildClasses: { childId: string; name: string };
  ChildDetail: { childId: string };
  /** Without `child`, the form adds one. */
  ChildEditor: { child: Pick<ChildResponse, 'id' | 'name' | 'age'> } | undefined;
  ChildRank: { child: GymChildResponse };
  Kids: undefined;
  ParentResources: undefined;
};

export const familyRoutes = (
  <>
    <Stack.Screen name="ChildClasses" getComponent={() => ChildClassesScreen} />
    <Stack.Screen name="ChildDetail" getComponent={() => ChildDetailScreen} />
    <Stack.Screen name="ChildEditor" getComponent={() => ChildEditorScreen} options={formOptions} />
    <Stack.Screen name="ChildRank" getComponent={() => ChildRankScreen} />
    <Stack.Screen name="Kids" getComponent={() => KidsScreen} />
    <Stack.Screen name="ParentResources" getComponent={() => ParentResourcesScreen} />
  </>
);
