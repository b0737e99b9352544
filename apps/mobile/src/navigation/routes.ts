import type { ContentType } from '@consumer-safety/core/content/vocabulary';
import type { QuestionId } from '@consumer-safety/core/guidance/next-question';
import type { Situation } from '@consumer-safety/core/guidance/situation';
import type { LetterKind } from '@consumer-safety/core/letters/letter';
import type { Attachment, Draft } from '@consumer-safety/core/redress/stored-request';
import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  Bookmarks: undefined;
  Requests: undefined;
  Settings: undefined;
};

/**
 * On the web a parameter is part of the address, so it may arrive as any text, and must not be personal. What is
 * personal goes under `unlisted`, which never enters an address.
 */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  Search: { q?: string; type?: ContentType } | undefined;
  Item: { id: string };
  Recalls: undefined;
  Comparisons: undefined;
  Safety: undefined;
  Prevention: undefined;
  Cases: undefined;
  Sources: undefined;
  Privacy: undefined;
  Check: { code?: string; unlisted?: { code: string } } | undefined;
  Products: { unlisted?: { name?: string; code?: string } } | undefined;
  Move: undefined;
  Chat: undefined;
  Redress: undefined;
  /** With no id, a new draft. */
  RequestForm: { id?: string; unlisted?: { draft: Partial<Draft>; evidence?: Attachment } } | undefined;
  Request: { id: string; unlisted?: { justSent: true } };
  AddCase: undefined;
  /** One question, with the answers so far. */
  Guide: { step?: number; unlisted?: { question: QuestionId; answers: Situation; asked: QuestionId[] } } | undefined;
  /** With no answers, those last given. */
  Advice: { unlisted?: { answers: Situation } } | undefined;
  Deadline: { channel?: string; received?: string; reminder?: string; unlisted?: { answers: Situation } } | undefined;
  GymRefund: { unlisted?: { answers: Situation } } | undefined;
  /** With no id, a new letter: filled in from the request with the id `request`, or else from the current situation. */
  Letter: { kind?: LetterKind; id?: string; request?: string } | undefined;
};

export interface ScreenProps<Name extends keyof Routes> {
  route: RouteProp<Routes, Name>;
}

export type Navigator = NativeStackNavigationProp<Routes>;

export function useNavigator(): Navigator {
  return useNavigation() as Navigator;
}
