import { create } from 'zustand';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface OpenQuestion extends Question {
  answer: (confirmed: boolean) => void;
}

export const useQuestion = create<{ question: OpenQuestion | null }>(() => ({ question: null }));

/** Shows a confirmation card and resolves to whether the user agreed. */
export function ask(question: Question): Promise<boolean> {
  useQuestion.getState().question?.answer(false);
  return new Promise((resolve) => {
    function answer(confirmed: boolean): void {
      useQuestion.setState({ question: null });
      resolve(confirmed);
    }
    useQuestion.setState({ question: { ...question, answer } });
  });
}
