import { useCopyText } from '../../../components';
import type { RootScreenProps } from '../../../navigation/types';
import { HostingGuideView } from './HostingGuideScreen.view';

export function HostingGuideScreen({
  navigation,
}: RootScreenProps<'HostingGuide'>) {
  const copyText = useCopyText();

  return (
    <HostingGuideView
      onBack={navigation.goBack}
      onCopy={copyText}
      onConnect={() => navigation.navigate('ServerConnect')}
    />
  );
}
