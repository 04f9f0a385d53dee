import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Images from 'lucide-react-native/icons/images';
import Link from 'lucide-react-native/icons/link';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Server from 'lucide-react-native/icons/server';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors, illustrationColors } from '../../theme/tokens';

const SUBJECT_ICONS = {
  route: null,
  link: Link,
  bell: Bell,
  mail: Mail,
  mailConfirmed: MailCheck,
  photos: Images,
  people: Users,
  comments: MessageCircle,
  done: CloudCheck,
  offline: CloudOff,
  error: TriangleAlert,
  camera: Camera,
  location: LocateFixed,
  server: Server,
};

const VIEW_BOX = { width: 220, height: 150 };
/** The circle that holds the subject's icon, in view box units. */
const EMBLEM = { x: 160, y: 52, radius: 28, iconSize: 28 };

export type IllustrationName = keyof typeof SUBJECT_ICONS;

interface IllustrationProps {
  name: IllustrationName;
  scale: number;
}

/** A postcard whose dotted route leads to a pin or to the subject's icon. */
export function Illustration({ name, scale }: IllustrationProps) {
  const Icon = SUBJECT_ICONS[name];
  const iconPosition = {
    left: (EMBLEM.x - EMBLEM.iconSize / 2) * scale,
    top: (EMBLEM.y - EMBLEM.iconSize / 2) * scale,
  };

  return (
    <View aria-hidden style={[styles.card, { borderRadius: 24 * scale }]}>
      <Svg
        width={VIEW_BOX.width * scale}
        height={VIEW_BOX.height * scale}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <Circle cx={46} cy={32} r={11} fill={illustrationColors.sunStrong} />
        <Path
          d="M0 108 49 56l35 36 29-24 53 54 54-19v47H0z"
          fill={colors.primaryTrack}
        />
        <Path
          d="M34 128c44 3 38-20 72-20s52 2 55-28"
          fill="none"
          stroke={colors.primary}
          strokeWidth={3.4}
          strokeLinecap="round"
          strokeDasharray="0.1 9"
        />
        <Circle
          cx={34}
          cy={128}
          r={6.5}
          fill={colors.primary}
          stroke={colors.card}
          strokeWidth={3}
        />
        {Icon ? (
          <Circle
            cx={EMBLEM.x}
            cy={EMBLEM.y}
            r={EMBLEM.radius}
            fill={colors.primary}
          />
        ) : (
          <>
            <Path
              d="M162 25a18 18 0 0 0-18 18c0 12 18 28 18 28s18-16 18-28a18 18 0 0 0-18-18z"
              fill={colors.primary}
            />
            <Circle cx={162} cy={43} r={6.5} fill={colors.card} />
          </>
        )}
      </Svg>
      {Icon && (
        <View style={[styles.icon, iconPosition]}>
          <Icon size={EMBLEM.iconSize * scale} color={colors.onDark} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  icon: { position: 'absolute' },
});
