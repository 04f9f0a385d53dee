import { useTranslation } from 'react-i18next';

import { EmptyState, Sheet } from '../../../components';

/** Why shared files cannot become a step yet. */
export type ShareObstacle = 'noServer' | 'noTrip' | 'noInvite';

interface WaitingShareSheetProps {
  fileCount: number;
  obstacle: ShareObstacle;
  onResolve(): void;
  onDiscard(): void;
  onClose(): void;
}

export function WaitingShareSheet(props: WaitingShareSheetProps) {
  const { fileCount, obstacle, onResolve, onDiscard, onClose } = props;
  const { t } = useTranslation('steps');

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('share.title', { count: fileCount })}
    >
      <EmptyState
        isCompact
        illustration={obstacle === 'noServer' ? 'server' : 'route'}
        title={t(`share.${obstacle}.title`)}
        message={t(`share.${obstacle}.message`)}
        action={{ label: t(`share.${obstacle}.action`), onPress: onResolve }}
        secondaryAction={{ label: t('share.discard'), onPress: onDiscard }}
      />
    </Sheet>
  );
}
