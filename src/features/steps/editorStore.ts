import { create } from 'zustand';

import { omitKey } from '../../store';
import type { SyncClient } from '../../sync';
import type { Rejection } from './rejections';

interface EditorSession {
  releaseStep(): void;
  rejections: Rejection[];
}

interface EditorState {
  /** By step id. A step with a session is not sent. */
  sessions: Record<string, EditorSession>;
  /** Rejections that no open editor can show. */
  unattachedRejections: Rejection[];
}

export const useEditorStore = create<EditorState>(() => ({
  sessions: {},
  unattachedRejections: [],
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
    setSession(stepId, { releaseStep, rejections: [] });
  }
}

export function endEditing(stepId: string): void {
  const { sessions } = useEditorStore.getState();
  sessions[stepId]?.releaseStep();
  useEditorStore.setState({ sessions: omitKey(sessions, stepId) });
}

export function reportRejections(
  rejections: Rejection[],
  stepId?: string,
): void {
  const { sessions, unattachedRejections } = useEditorStore.getState();
  const session = stepId && sessions[stepId];
  if (session) {
    setSession(stepId, {
      ...session,
      rejections: [...session.rejections, ...rejections],
    });
  } else {
    useEditorStore.setState({
      unattachedRejections: [...unattachedRejections, ...rejections],
    });
  }
}

export function dismissStepRejections(stepId: string): void {
  const session = useEditorStore.getState().sessions[stepId];
  if (session) {
    setSession(stepId, { ...session, rejections: [] });
  }
}

export function dismissUnattachedRejections(): void {
  useEditorStore.setState({ unattachedRejections: [] });
}
