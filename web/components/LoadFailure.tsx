import { t } from '../strings';
import { Button } from './Button';
import { Message } from './Message';

/** Usually a lazy chunk failed to load, which a browser retries only after a reload. */
export function LoadFailure() {
  return (
    <div className="message-page" role="alert">
      <div className="message-page__card">
        <Message
          title={t('reader:loadFailed.title')}
          message={t('reader:loadFailed.message')}
        >
          <Button onClick={() => window.location.reload()}>
            {t('reader:loadFailed.action')}
          </Button>
        </Message>
      </div>
    </div>
  );
}
