import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { IsCoveredContext } from "@/context/ChromeContext";
import {
  type DialogRequest,
  type Feedback,
  FeedbackContext,
  type ToastRequest,
} from "@/context/FeedbackContext";

import { Dialog } from "./Dialog";
import { Toast } from "./Toast";

interface Question extends DialogRequest {
  resolve: (isConfirmed: boolean) => void;
}

/** Draws toasts and dialogs over every screen and sheet. Dialogs wait their turn. */
export function FeedbackHost({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastRequest | null>(null);
  const [questions, setQuestions] = useState<Question[]>([]);
  const [feedback] = useState<Feedback>(() => ({
    toast: setToast,
    ask: (request) =>
      new Promise((resolve) => setQuestions((waiting) => [...waiting, { ...request, resolve }])),
    dismiss() {
      setToast(null);
      setQuestions([]);
    },
  }));
  const [question] = questions;

  function answer(isConfirmed: boolean) {
    setQuestions((waiting) => waiting.slice(1));
    question?.resolve(isConfirmed);
  }

  return (
    <FeedbackContext value={feedback}>
      <View className="flex-1" collapsable={false} aria-hidden={question !== undefined}>
        <IsCoveredContext value={question !== undefined}>{children}</IsCoveredContext>
      </View>
      {toast && <Toast request={toast} onDone={() => setToast(null)} />}
      {question && <Dialog {...question} onAnswer={answer} />}
    </FeedbackContext>
  );
}
