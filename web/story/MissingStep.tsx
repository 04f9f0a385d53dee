import { useEffect, useState } from 'react';

import { Button } from '../components/Button';
import { describeError } from '../components/ErrorText';
import { Message } from '../components/Message';
import { Sheet } from '../components/Sheet';
import { syncTrip, useTripStore } from '../data/tripStore';
import { t } from '../strings';

interface MissingStepProps {
  title: string;
  onClose(): void;
}

/** A notification can arrive before its step, so only a completed sync proves a deletion. */
export function MissingStep({ title, onClose }: MissingStepProps) {
  const syncError = useTripStore(state => state.syncError);
  const [hasSynced, setHasSynced] = useState(false);

  useEffect(() => {
    void syncTrip().then(() => setHasSynced(true));
  }, []);

  return (
    <Sheet title={title} onClose={onClose}>
      {!hasSynced ? (
        <div className="message" role="status" aria-label={t('loading')}>
          <span className="spinner" />
        </div>
      ) : syncError ? (
        <Message
          title={t('reader:story.unreachable')}
          message={describeError(syncError)}
        >
          <Button onClick={syncTrip}>{t('actions.retry')}</Button>
        </Message>
      ) : (
        <Message
          title={t('story:missing.title')}
          message={t('story:missing.message')}
        >
          <Button onClick={onClose}>{t('story:missing.action')}</Button>
        </Message>
      )}
    </Sheet>
  );
}
