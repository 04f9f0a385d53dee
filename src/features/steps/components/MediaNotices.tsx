import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Text } from '../../../components';
import { getErrorMessage } from '../../../i18n';
import { radii, spacing, tones } from '../../../theme/tokens';
import type { Rejection } from '../rejections';
import type { EditorMedia } from './MediaTile';
import { RejectionList } from './RejectionList';

export interface MediaNoticesProps {
  media: EditorMedia[];
  rejections: Rejection[];
  onRetryMedia(): void;
  onDismissRejections(): void;
}

/** Lists the refused items, and the failed ones grouped by cause. */
export function MediaNotices(props: MediaNoticesProps) {
  const { media, rejections, onRetryMedia, onDismissRejections } = props;
  const { t } = useTranslation(['steps', 'common']);
  const failureCodes = new Set(media.flatMap(item => item.failureCode ?? []));
  const retryAction = {
    label: t('common:actions.retry'),
    onPress: onRetryMedia,
  };

  return (
    <>
      {rejections.length > 0 && (
        <View style={styles.rejections}>
          <View style={styles.header}>
            <Text
              variant="secondary"
              weight="semiBold"
              color={tones.danger.text}
              style={styles.title}
            >
              {t('rejection.title', { count: rejections.length })}
            </Text>
            <Button
              variant="text"
              size="small"
              label={t('rejection.dismiss')}
              onPress={onDismissRejections}
            />
          </View>
          <RejectionList rejections={rejections} />
        </View>
      )}
      {[...failureCodes].map(code => {
        const failed = media.filter(item => item.failureCode === code);
        return (
          <Banner
            key={code}
            tone="danger"
            icon={CircleAlert}
            title={t('editor.mediaFailure', { count: failed.length })}
            message={getErrorMessage(code)}
            action={
              failed.some(item => item.canRetry) ? retryAction : undefined
            }
          />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  rejections: {
    paddingHorizontal: 14,
    paddingBottom: 14,
    borderRadius: radii.control,
    backgroundColor: tones.danger.background,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, paddingVertical: spacing.sm },
});
