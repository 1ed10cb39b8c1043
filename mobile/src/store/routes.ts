import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ReportDetailParams } from './reportRoutes';

interface ProjectParams {
  projectId: string;
}

export interface TaskParams extends ProjectParams {
  taskId: string;
}

export interface TaskDetailParams extends TaskParams {
  /** Opens the task scrolled to this section. */
  section?: 'Comments';
}

export type TabRoutes = {
  Projects: undefined;
  MyWork: undefined;
  Team: undefined;
  More: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email: string };

  Workspaces: undefined;
  UnsentChanges: undefined;
  Notifications: undefined;
  Settings: undefined;
  DeleteAccount: undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Board: ProjectParams;
  Task: TaskDetailParams;
  Archive: ProjectParams;
  Search: undefined;
  DueTasks: { kind: 'overdue' | 'thisWeek' };
  Labels: undefined;
  Members: undefined;
  /** A null `userId` opens the unassigned tasks. The other two narrow the list. */
  Person: { userId: string | null; projectId?: string; clientName?: string };
  Calendar: undefined;
  Plan: TaskParams;
  PlanEditor: TaskParams;
  ActionPlan: ProjectParams;
  Reports: undefined;
  ReportDetail: ReportDetailParams;
  TimeReview: undefined;
  Import: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function useAppNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
