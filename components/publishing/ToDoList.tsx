import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Copy, Icon, ListCard, SectionTitle } from '@/components/ui';
import type { AssignmentState, Task } from '@/domain/publishing';

import { StateTag } from './StateTag';
import { dueText } from './words';

/** The store's planograms stay within a short scroll. */
const SHOWN_AT_FIRST = 4;

interface TaskCardProps {
  title: string;
  subtitle: string;
  state: AssignmentState;
  due?: string;
  /** Why the manager returned it. */
  note?: string;
  onPress: () => void;
}

function TaskCard({ state, due, note, ...card }: TaskCardProps): ReactElement {
  return (
    <ListCard
      {...card}
      testID="task"
      leading="clipboard"
      below={
        note ? (
          <View className="flex-row gap-2 border-t border-line px-4 py-3">
            <Icon name="message-square" size={18} />
            <Copy variant="note" className="flex-1">
              {note}
            </Copy>
          </View>
        ) : null
      }
    >
      <StateTag state={state} due={due} />
    </ListCard>
  );
}

export function ToDoList({ tasks, today }: { tasks: Task[]; today: string }): ReactElement {
  const { t } = useTranslation();
  const [isWhole, setIsWhole] = useState(false);

  function renderTask(task: Task): ReactElement {
    if ('strandedIn' in task) {
      return (
        <TaskCard
          key={task.strandedIn}
          title={task.name ?? t('visits.finishVisit')}
          subtitle={t('publishing.toDo.stranded')}
          state="started"
          onPress={() => router.push(`/planograms/${task.strandedIn}`)}
        />
      );
    }
    if ('planogram' in task) {
      const { id, name } = task.planogram;
      return (
        <TaskCard
          key={id}
          title={name}
          subtitle={t('publishing.toDo.checkAgain')}
          state="returned"
          note={task.verdict.note}
          onPress={() => router.push(`/planograms/${id}`)}
        />
      );
    }
    const { assignment, plan, state, verdict } = task;
    return (
      <TaskCard
        key={assignment.id}
        title={plan.name}
        subtitle={t('publishing.toDo.reset', { number: plan.number })}
        due={dueText(plan.dueOn, today)}
        state={state}
        note={verdict?.note}
        onPress={() => router.push(`/published/${plan.id}?assignment=${assignment.id}`)}
      />
    );
  }

  return (
    <>
      <SectionTitle>{t('publishing.toDo.title')}</SectionTitle>
      {(isWhole ? tasks : tasks.slice(0, SHOWN_AT_FIRST)).map(renderTask)}
      {tasks.length > SHOWN_AT_FIRST && (
        <Button
          kind="tinted"
          label={isWhole ? t('publishing.toDo.fewer') : t('publishing.toDo.all', { count: tasks.length })}
          onPress={() => setIsWhole(!isWhole)}
        />
      )}
    </>
  );
}
