import type { ReactNode } from "react";
import { View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { TaskControl } from "@/hooks/settings/useTask";

import { Panel } from "./Panel";
import { TaskProgress } from "./TaskProgress";

interface Props {
  icon: IconName;
  title: string;
  message: string;
  task: TaskControl<unknown>;
  workingLabel: string;
  failureTitle: string;
  /** The outcome and the buttons. The progress bar takes their place during the work. */
  children: ReactNode;
}

/** Introduces a long task, then shows its progress and what went wrong. */
export function TaskPanel({
  icon,
  title,
  message,
  task,
  workingLabel,
  failureTitle,
  children,
}: Props): ReactNode {
  const { state, reset } = task;
  return (
    <Panel>
      <View className="items-center gap-2 px-2 pt-2">
        <View className="mb-2 h-16 w-16 items-center justify-center rounded-3xl bg-accentTint">
          <Icon name={icon} size={30} tone="accent" />
        </View>
        <Text role="heading" variant="headline" className="text-center">
          {title}
        </Text>
        <Text variant="small" tone="muted" className="text-center">
          {message}
        </Text>
      </View>
      {state.status === "working" ? (
        <TaskProgress label={workingLabel} share={state.share} onCancel={reset} />
      ) : (
        <View aria-live="polite" className="gap-3">
          {state.status === "failed" && (
            <Banner
              icon="alert-circle"
              tone="danger"
              title={failureTitle}
              message={state.message}
            />
          )}
          {children}
        </View>
      )}
    </Panel>
  );
}
