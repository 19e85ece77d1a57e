import type { NavigatorScreenParams } from '@react-navigation/native';

export type LogbookTab = 'explored' | 'finds' | 'visits';

// React Navigation needs type aliases: an interface has no implicit index signature.
export type TabParamList = {
  /** `focusFindId` moves the map to that find and selects its pin. */
  Map: { focusFindId?: string } | undefined;
  Logbook: { tab?: LogbookTab } | undefined;
  Substitutes: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  EmailCode: { email: string };
  DisplayName: undefined;
  FleetSetup: undefined;
  FleetCreated: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  FindEditor: { draftId: string };
  LocationPicker: { draftId: string };
  FindDetail: { findId: string };
  MediaViewer: { findId: string; index: number };
  FindSubstitutes: { findId: string };
  Uploads: undefined;
  FleetSettings: undefined;
  About: undefined;
  Privacy: undefined;
  Report: { topic: 'content' | 'ai_output' | 'problem'; subjectId?: string };
  DeleteAccount: undefined;
};

declare global {
  // React Navigation reads the root param list from this global namespace.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
