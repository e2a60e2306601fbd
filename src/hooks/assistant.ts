import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {useCore} from '../contexts/CoreContext';
import {showToast} from '../contexts/toast';
import {
  loadAnswerChart,
  loadAnswerLink,
  type AnswerLink,
} from '../data/assistant/answerDetail';
import {
  askQuestion,
  reportAnswer,
  type QuestionInput,
  type ReportInput,
} from '../data/assistant/askQuestion';
import {
  clearChat,
  loadChat,
  setConsent,
  type Chat,
} from '../data/assistant/chat';
import {loadFocus} from '../data/focus/focusPlan';
import {getApiFailure} from '../lib/account/apiError';
import {ConsentRequiredError} from '../lib/assistant/consentRequired';
import {listSuggestions} from '../lib/assistant/suggestions';
import type {QuestionPayload} from '../models/assistant';
import type {ChartModel} from '../models/chart';
import type {QueryResult} from '../models/finding';
import {useApiAction} from './api';
import {
  useCoreAction,
  useCoreQuery,
  type Action,
  type Load,
} from './useCoreQuery';

export interface QuestionControl {
  /** The question that is in flight, has failed or awaits consent. */
  pendingQuestion?: string;
  isSending: boolean;
  needsConsent: boolean;
  error: Error | null;
  sendQuestion(question: string): void;
  /** Drops the pending question and hands its text to `onReturnText`. */
  cancelQuestion(): void;
}

export function useChat(): Load<Chat & {suggestions: string[]}> {
  return useCoreQuery(['chat'], async core => {
    const [chat, focus] = await Promise.all([loadChat(core), loadFocus(core)]);
    return {
      ...chat,
      suggestions: listSuggestions(chat.messages, focus, core.today()),
    };
  });
}

/** `onReturnText` takes back a question that was cancelled, or that needs sign-in or credits first. */
export function useQuestion(
  onReturnText: (question: string) => void,
): QuestionControl {
  const core = useCore();
  const action = useApiAction(askQuestion, 'credits');
  const unanswered = useRef<QuestionInput>(undefined);
  const needsConsent = action.error instanceof ConsentRequiredError;

  function cancelQuestion(): void {
    onReturnText(unanswered.current?.question ?? '');
    action.reset();
  }

  function sendQuestion(question: string): void {
    if (unanswered.current?.question !== question) {
      unanswered.current = {question, requestKey: core.newId()};
    }
    action.mutate(unanswered.current, {
      onSuccess({text}) {
        unanswered.current = undefined;
        AccessibilityInfo.announceForAccessibility(text);
      },
      onError(error) {
        const failure = getApiFailure(error);
        if (failure === 'unauthorized' || failure === 'paymentRequired') {
          cancelQuestion();
        }
      },
    });
  }

  return {
    pendingQuestion: action.isSuccess ? undefined : action.variables?.question,
    isSending: action.isPending,
    needsConsent,
    error: needsConsent ? null : action.error,
    sendQuestion,
    cancelQuestion,
  };
}

export function useAnswerChart(
  result: QueryResult,
  payload: QuestionPayload,
): Load<ChartModel | undefined> {
  return useCoreQuery(['answerChart', result, payload.units], core =>
    loadAnswerChart(core, result, payload),
  );
}

export function useAnswerLink(result: QueryResult): AnswerLink | undefined {
  return useCoreQuery(['answerLink', result], core =>
    loadAnswerLink(core, result),
  ).data;
}

export function useSetConsent(): Action<boolean> {
  return useCoreAction(setConsent);
}

export function useClearChat(): Action {
  return useCoreAction(clearChat);
}

export function useReportAnswer(): Action<ReportInput> {
  const {t} = useTranslation('assistant');
  return useApiAction(async (core, input: ReportInput) => {
    await reportAnswer(core, input);
    showToast({text: t('report.done')});
  });
}
