import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { usePermission } from '../../../components';
import { parseAppLink } from '../../../domain/links';
import { openAppLink } from '../../../navigation/appLinks';
import type { RootScreenProps } from '../../../navigation/types';
import { useServices } from '../../../platform/ServicesContext';
import { QrScanView } from './QrScanScreen.view';

export function QrScanScreen({ navigation }: RootScreenProps<'QrScan'>) {
  const { QrScanner } = useServices();
  const { status, isGranted, request, openSettings } = usePermission('camera');
  const [isUnrecognized, setIsUnrecognized] = useState(false);
  // The scanner reports the same code for every camera frame.
  const hasScanned = useRef(false);

  useEffect(() => {
    void request();
  }, [request]);

  function handleScan(text: string) {
    const appLink = parseAppLink(text);
    setIsUnrecognized(!appLink);
    if (appLink && !hasScanned.current) {
      hasScanned.current = true;
      navigation.goBack();
      openAppLink(appLink);
    }
  }

  return (
    <QrScanView
      permissionStatus={status}
      scanner={
        isGranted ? (
          <QrScanner onScan={handleScan} style={StyleSheet.absoluteFill} />
        ) : null
      }
      isUnrecognized={isUnrecognized}
      onRequestPermission={request}
      onOpenSettings={openSettings}
      onClose={navigation.goBack}
    />
  );
}
