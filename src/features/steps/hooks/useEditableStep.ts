import { canEditStep } from '../../../domain/permissions';
import type { Step } from '../../../domain/types';
import { useTrip } from '../../../hooks';

type EditableStep =
  | { status: 'loading' }
  | { status: 'unavailable' }
  | { status: 'ready'; step: Step; tripSteps: Step[] };

export function useEditableStep(tripId: string, stepId: string): EditableStep {
  const state = useTrip(tripId);
  if (state.status !== 'ready') {
    return { status: state.status === 'loading' ? 'loading' : 'unavailable' };
  }
  const step = state.steps.find(({ id }) => id === stepId);
  return step && canEditStep(state.viewer, step)
    ? { status: 'ready', step, tripSteps: state.steps }
    : { status: 'unavailable' };
}
