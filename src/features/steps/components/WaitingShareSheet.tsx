import { useTranslation } from 'react-i18next';

import { EmptyState, Sheet } from '../../../components';

/** Why shared files cannot become a step yet. */
export type ImportBlocker = 'noServer' | 'noTrip' | 'noInvite';

interface WaitingShareSheetProps {
  fileCount: number;
  blocker: ImportBlocker;
  onResolve(): void;
  onDiscard(): void;
  onClose(): void;
}

export function WaitingShareSheet(props: WaitingShareSheetProps) {
  const { fileCount, blocker, onResolve, onDiscard, onClose } = props;
  const { t } = useTranslation('steps');

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('share.title', { count: fileCount })}
    >
      <EmptyState
        isCompact
        illustration={blocker === 'noServer' ? 'server' : 'route'}
        title={t(`share.${blocker}.title`)}
        message={t(`share.${blocker}.message`)}
        action={{ label: t(`share.${blocker}.action`), onPress: onResolve }}
        secondaryAction={{
          label: t('share.discard', { count: fileCount }),
          onPress: onDiscard,
        }}
      />
    </Sheet>
  );
}
