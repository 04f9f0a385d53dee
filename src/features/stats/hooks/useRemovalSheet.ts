import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components';
import { useFollowerRemoval, useShareLinkCreation } from '../../sharing';
import type { RemovalChoice } from '../components/FollowerRemovalSheet';
import type { Follower } from '../listItems';

export function useRemovalSheet(tripId: string, onLinkCreated: () => void) {
  const { t } = useTranslation('stats');
  const removal = useFollowerRemoval(tripId);
  const linkCreation = useShareLinkCreation(tripId);
  // The follower outlasts `isOpen`, so that the name stays while the sheet closes.
  const [follower, setFollower] = useState<Follower | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [choice, setChoice] = useState<RemovalChoice>('keepLink');

  function createLink() {
    linkCreation.mutate(undefined, {
      onSuccess: () => {
        setIsOpen(false);
        showToast(t('removal.linkCreated'), 'success');
        onLinkCreated();
      },
    });
  }

  function removeFollower({ id, name }: Follower, newChoice: RemovalChoice) {
    setChoice(newChoice);
    removal.mutate(id, {
      onSuccess: () => {
        if (newChoice === 'newLink') {
          createLink();
        } else {
          setIsOpen(false);
          showToast(t('removal.removed', { name }));
        }
      },
    });
  }

  return {
    openSheet(selected: Follower) {
      setFollower(selected);
      setIsOpen(true);
    },
    sheetProps: follower && {
      isOpen,
      name: follower.name,
      pendingChoice:
        removal.isPending || linkCreation.isPending ? choice : null,
      onRemove: (newChoice: RemovalChoice) =>
        removeFollower(follower, newChoice),
      onClose: () => setIsOpen(false),
    },
  };
}
