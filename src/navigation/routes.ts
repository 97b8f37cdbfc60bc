import type { NavigatorScreenParams } from '@react-navigation/native';

import type { PaywallReason } from '@/services/plan/useOpenPaywall';
import type { CaptureParams } from '@/services/scanQueue/useOpenCapture';

export type ChildTabParams = {
  Home: undefined;
  Practice: undefined;
  Mistakes: undefined;
};

export type ParentTabParams = {
  Reports: undefined;
  Plan: undefined;
  Settings: undefined;
};

/** The routes behind the PIN. */
export type ParentStackParams = {
  ParentTabs: NavigatorScreenParams<ParentTabParams> | undefined;
  ChangePin: undefined;
  ManageChildren: undefined;
  DeleteChild: { childId: string };
  Review: { childId: string };
  ManageScans: { childId: string };
  DeleteAccount: undefined;
};

export type RootStackParams = {
  Welcome: undefined;
  Contact: { method: 'phone' | 'email' };
  /** `code` is set when an e-mail link opens the screen. */
  Code: { contact: string; code?: string };
  Legal: { document: 'terms' | 'privacy' };
  ProfilePicker: undefined;
  ChildForm: { childId?: string } | undefined;
  ChildTabs: NavigatorScreenParams<ChildTabParams> | undefined;
  History: undefined;
  Capture: CaptureParams | undefined;
  Processing: { scanId: string };
  Result: { scanId: string };
  Question: { scanId: string; questionId: string };
  Tutor: { scanId: string; questionId: string };
  Lesson: { topicCode: string };
  Worksheet: { worksheetId: string };
  FixMistakes: { scanId?: string; questionId?: string } | undefined;
  Paywall: { reason: PaywallReason };
  ParentArea: NavigatorScreenParams<ParentStackParams> | undefined;
};

export type RouteParams = RootStackParams & ParentStackParams;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation through it
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RouteParams {}
  }
}
