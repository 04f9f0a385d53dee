import { useCopyText } from '../../../components';
import type { RootScreenProps } from '../../../navigation/types';
import { UpdateServerView } from './UpdateServerScreen.view';

export function UpdateServerScreen({
  navigation,
  route,
}: RootScreenProps<'UpdateServer'>) {
  const copyText = useCopyText();

  return (
    <UpdateServerView
      version={route.params.version}
      onBack={navigation.goBack}
      onCopy={copyText}
    />
  );
}
