import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components';
import { formatDuration } from '../../../domain/formats';

export function DurationBadge({ durationSec }: { durationSec: number | null }) {
  const { t } = useTranslation('steps');
  const label = durationSec ? formatDuration(durationSec) : t('kind.video');

  return <Badge surface="onPhoto" icon={Play} label={label} />;
}
