import { coauthors } from './coauthors';
import { comments } from './comments';
import { common } from './common';
import { devices } from './devices';
import { email } from './email';
import { exportStrings } from './export';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { outbox } from './outbox';
import { platform } from './platform';
import { settings } from './settings';
import { sharing } from './sharing';
import { stats } from './stats';
import { steps } from './steps';
import { story } from './story';
import { suggestions } from './suggestions';
import { trips } from './trips';

export const en = {
  coauthors,
  comments,
  common,
  devices,
  email,
  export: exportStrings,
  notifications,
  onboarding,
  outbox,
  platform,
  settings,
  sharing,
  stats,
  steps,
  story,
  suggestions,
  trips,
} as const;
