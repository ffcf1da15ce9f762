import type { NavigatorScreenParams } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ProReason } from '../core/entitlement/tierRules';
import type { BuilderKind } from '../core/builders';
import type { DocumentReference } from '../services/documents/Documents';

export type HomeTabRoutes = {
  Projects: undefined;
  Learn: undefined;
  Icons: undefined;
  Settings: undefined;
};

export type RootStackRoutes = {
  Home: NavigatorScreenParams<HomeTabRoutes> | undefined;
  Wizard: { icon?: { iconPackId: string; iconKey: string } } | undefined;
  RecentlyDeleted: undefined;
  /** `line` starts at 1. */
  Editor: { projectId: string; path?: string; line?: number };
  Manifest: { projectId: string };
  EveryTick: { projectId: string };
  Preview: { projectId: string; entryFunction: string; tickCount?: number };
  Import: { document: DocumentReference };
  Lab: { labId: string };
  Export: { projectId: string };
  Paywall: { reason: ProReason } | undefined;
  Support: undefined;
  Licenses: undefined;
  Builders: { projectId: string };
  /** `runId` reopens a saved run. */
  Builder: { projectId: string; kind: BuilderKind; runId?: string };
};

export type ScreenProps<Name extends keyof RootStackRoutes> = NativeStackScreenProps<RootStackRoutes, Name>;

export type RootNavigation = NativeStackNavigationProp<RootStackRoutes>;

/** Also works inside a tab, whose navigation object inherits the root stack's methods. */
export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}
