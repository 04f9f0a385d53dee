import { create } from 'zustand';

import { omitKey } from '../../store';
import type { SyncClient } from '../../sync';
import type { Refusal } from './refusals';

interface EditorSession {
  releaseStep(): void;
  refusals: Refusal[];
}

interface EditorState {
  /** By step id. A step with a session is not sent. */
  sessions: Record<string, EditorSession>;
  /** Refusals that no open editor can show. */
  unattachedRefusals: Refusal[];
}

export const useEditorStore = create<EditorState>(() => ({
  sessions: {},
  unattachedRefusals: [],
}));

function setSession(stepId: string, session: EditorSession): void {
  useEditorStore.setState(({ sessions }) => ({
    sessions: { ...sessions, [stepId]: session },
  }));
}

export function isStepBeingEdited(stepId: string): boolean {
  return stepId in useEditorStore.getState().sessions;
}

/** Idempotent, so that a new step can be held before its editor has mounted. */
export function beginEditing(client: SyncClient, stepId: string): void {
  if (!isStepBeingEdited(stepId)) {
    const releaseStep = client.steps.holdStep(stepId);
    setSession(stepId, { releaseStep, refusals: [] });
  }
}

export function endEditing(stepId: string): void {
  const { sessions } = useEditorStore.getState();
  sessions[stepId]?.releaseStep();
  useEditorStore.setState({ sessions: omitKey(sessions, stepId) });
}

export function reportRefusals(refusals: Refusal[], stepId?: string): void {
  const { sessions, unattachedRefusals } = useEditorStore.getState();
  const session = stepId && sessions[stepId];
  if (session) {
    setSession(stepId, {
      ...session,
      refusals: [...session.refusals, ...refusals],
    });
  } else {
    useEditorStore.setState({
      unattachedRefusals: [...unattachedRefusals, ...refusals],
    });
  }
}

export function dismissStepRefusals(stepId: string): void {
  const session = useEditorStore.getState().sessions[stepId];
  if (session) {
    setSession(stepId, { ...session, refusals: [] });
  }
}

export function dismissUnattachedRefusals(): void {
  useEditorStore.setState({ unattachedRefusals: [] });
}
