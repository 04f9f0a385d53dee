import { useState } from 'react';

import { ListRow } from '../lists/ListRow';
import type { Action } from '../types';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction extends Action {
  isDestructive?: boolean;
}

interface ActionSheetProps extends Omit<SheetProps, 'snapPoints' | 'children'> {
  actions: SheetAction[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  // The chosen action may change `actions`, and a closing sheet must keep its height.
  const [shownActions, setShownActions] = useState(actions);
  if (sheetProps.isOpen && shownActions !== actions) {
    setShownActions(actions);
  }

  return (
    <Sheet {...sheetProps}>
      {shownActions.map((action, index) => (
        <ListRow
          key={index}
          title={action.label}
          icon={action.icon}
          isDestructive={action.isDestructive}
          hasChevron={false}
          onPress={() => {
            sheetProps.onClose();
            action.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
