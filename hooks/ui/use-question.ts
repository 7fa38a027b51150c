import { create } from 'zustand';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

/** `dismiss`: Back, a tap outside or another question closed it, and neither button. */
type Answer = 'confirm' | 'cancel' | 'dismiss';

interface OpenQuestion extends Question {
  answer: (given: Answer) => void;
}

export const useQuestion = create<{ question: OpenQuestion | null }>(() => ({ question: null }));

/** Shows a confirmation card. */
export function askForAnswer(question: Question): Promise<Answer> {
  useQuestion.getState().question?.answer('dismiss');
  return new Promise((resolve) => {
    function answer(given: Answer): void {
      useQuestion.setState({ question: null });
      resolve(given);
    }
    useQuestion.setState({ question: { ...question, answer } });
  });
}

/** Resolves to whether the user agreed. For questions where saying no loses nothing. */
export async function ask(question: Question): Promise<boolean> {
  return (await askForAnswer(question)) === 'confirm';
}
