import MapIcon from 'lucide-react-native/icons/map';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Image from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import type { IconComponent } from '../../components';
import type { OutboxOperation, OutboxStatus } from '../../sync';
import type { Tone } from '../../theme/tokens';

export const OPERATION_ICONS: Record<OutboxOperation, IconComponent> = {
  saveTrip: MapIcon,
  deleteTrip: Trash,
  createStep: MapPin,
  updateStep: Pencil,
  deleteStep: Trash,
  uploadMedia: Image,
  updateMedia: ArrowUpDown,
  deleteMedia: Trash,
  comment: MessageCircle,
  deleteComment: Trash,
};

export const STATUS_TONES: Record<OutboxStatus, Tone> = {
  waiting: 'neutral',
  sending: 'primary',
  offline: 'neutral',
  waitingForWifi: 'neutral',
  needsLocation: 'warning',
  retrying: 'warning',
  serverOutdated: 'neutral',
  signedOut: 'neutral',
  conflict: 'warning',
  failed: 'danger',
};
