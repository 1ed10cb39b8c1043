import { ArchiveScreen } from '../features/archive/ArchiveScreen';
import { ForgotPasswordScreen } from '../features/auth/ForgotPasswordScreen';
import { SignInScreen } from '../features/auth/SignInScreen';
import { SignUpScreen } from '../features/auth/SignUpScreen';
import { BoardScreen } from '../features/board/BoardScreen';
import { CalendarScreen } from '../features/calendar/CalendarScreen';
import { ImportScreen } from '../features/importing/ImportScreen';
import { LabelsScreen } from '../features/labels/LabelsScreen';
import { MembersScreen } from '../features/members/MembersScreen';
import { NotificationsScreen } from '../features/notifications/NotificationsScreen';
import { ActionPlanScreen } from '../features/plans/ActionPlanScreen';
import { PlanScreen } from '../features/plans/PlanScreen';
import { PlanEditorScreen } from '../features/plans/PlanEditorScreen';
import { DueTasksScreen } from '../features/projects/DueTasksScreen';
import { ReportDetailScreen } from '../features/reports/ReportDetailScreen';
import { ReportsScreen } from '../features/reports/ReportsScreen';
import { SearchScreen } from '../features/search/SearchScreen';
import { DeleteAccountScreen } from '../features/settings/DeleteAccountScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { UnsentChangesScreen } from '../features/sync/UnsentChangesScreen';
import { TaskScreen } from '../features/taskDetail/TaskScreen';
import { PersonScreen } from '../features/team/PersonScreen';
import { TimeReviewScreen } from '../features/time/TimeReviewScreen';
import { WorkspacesScreen } from '../features/workspaces/WorkspacesScreen';
import type { ScreenMap } from './StackNavigator';
import { TabNavigator } from './TabNavigator';

export const AUTH_SCREENS: ScreenMap = {
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  ForgotPassword: ForgotPasswordScreen,
};

/** Available with or without an open workspace. */
export const ACCOUNT_SCREENS: ScreenMap = {
  Workspaces: WorkspacesScreen,
  UnsentChanges: UnsentChangesScreen,
  Notifications: NotificationsScreen,
  Settings: SettingsScreen,
  DeleteAccount: DeleteAccountScreen,
};

export const WORKSPACE_SCREENS: ScreenMap = {
  Tabs: TabNavigator,
  Board: BoardScreen,
  Task: TaskScreen,
  Archive: ArchiveScreen,
  Search: SearchScreen,
  DueTasks: DueTasksScreen,
  Labels: LabelsScreen,
  Members: MembersScreen,
  Person: PersonScreen,
  Calendar: CalendarScreen,
  Plan: PlanScreen,
  PlanEditor: PlanEditorScreen,
  ActionPlan: ActionPlanScreen,
  Reports: ReportsScreen,
  ReportDetail: ReportDetailScreen,
  TimeReview: TimeReviewScreen,
  Import: ImportScreen,
  ...ACCOUNT_SCREENS,
};
