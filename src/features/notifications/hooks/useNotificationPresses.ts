import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { navigationRef } from '../../../navigation/navigationRef';
import { useServices } from '../../../platform/ServicesContext';
import { getStoryParams } from '../storyParams';

/** Includes the press that started the app. Navigation must be ready. */
export function useNotificationPresses(): void {
  const { notificationPresenter } = useServices();

  // `navigate` would reuse an open story, and leave its menu open on another step.
  useEffect(
    () =>
      notificationPresenter.onPress(target =>
        navigationRef.dispatch(
          StackActions.push('Story', getStoryParams(target)),
        ),
      ),
    [notificationPresenter],
  );
}
