import { buildFollowAppLink } from '../../src/domain/links';
import { shareUrl } from '../data/pageData';
import { t } from '../strings';

export function OpenInAppLink({ variant }: { variant: 'secondary' | 'text' }) {
  return (
    <a
      className={`button button--${variant}`}
      href={buildFollowAppLink(shareUrl)}
    >
      {t('reader:openInApp')}
    </a>
  );
}
