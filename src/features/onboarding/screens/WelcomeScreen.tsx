import type { RootScreenProps } from '../../../navigation/types';
import { WelcomeView } from './WelcomeScreen.view';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  return (
    <WelcomeView
      onConnect={() => navigation.navigate('ServerConnect')}
      onOpenLink={() => navigation.navigate('LinkEntry')}
      onShowGuide={() => navigation.navigate('HostingGuide')}
    />
  );
}
