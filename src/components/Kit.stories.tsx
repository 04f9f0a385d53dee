import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import Calendar from 'lucide-react-native/icons/calendar';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ActionSheet,
  Avatar,
  Banner,
  Button,
  Card,
  Chip,
  ConfirmDialog,
  CrashScreen,
  EmptyState,
  ErrorState,
  FormScreen,
  Header,
  IconButton,
  ListSkeleton,
  MediaImage,
  OfflineState,
  PickerField,
  ProgressBar,
  Screen,
  ScreenScroll,
  showToast,
  SplashScreen,
  SyncBadge,
  TextField,
} from '.';

const noop = () => {};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  card: { gap: 12 },
  image: { width: 72, height: 72, borderRadius: 12 },
});

export default { title: 'Kit/Parts' } satisfies Meta;

export const Controls: StoryObj = {
  render: () => (
    <Screen background="card">
      <Header
        title="Controls"
        onBack={noop}
        action={
          <Button label="Done" variant="text" size="small" onPress={noop} />
        }
      />
      <ScreenScroll>
        <Button label="Connect" onPress={noop} />
        <Button label="Connecting" isBusy onPress={noop} />
        <Button
          label="Open a trip link"
          variant="secondary"
          icon={Link}
          onPress={noop}
        />
        <Button
          label="Download album"
          variant="tint"
          size="small"
          onPress={noop}
        />
        <Button label="Delete trip" variant="danger" onPress={noop} />
        <View style={styles.row}>
          <Button label="Add step" icon={Plus} isFloating onPress={noop} />
          <IconButton
            icon={Plus}
            variant="primary"
            accessibilityLabel="Add"
            onPress={noop}
          />
          <Chip label="Day 8" onPress={noop} />
          <Chip label="Day 9" isSelected onPress={noop} />
        </View>
      </ScreenScroll>
    </Screen>
  ),
};

export const Fields: StoryObj = {
  render: () => (
    <FormScreen
      title="Fields"
      onBack={noop}
      footer={<Button label="Save" onPress={noop} />}
    >
      <TextField
        label="Address"
        value="trips.example.org"
        success="Server found"
      />
      <TextField label="Invite code" value="K7QM-2XWD" error="Invalid code" />
      <TextField label="Place" value="Florence" maxCodePoints={10} />
      <TextField
        label="What happened?"
        value="463 steps up the dome."
        multiline
      />
      <PickerField
        label="End date"
        value="20 June"
        icon={Calendar}
        onPress={noop}
        onClear={noop}
      />
    </FormScreen>
  ),
};

export const Status: StoryObj = {
  render: () => (
    <Screen>
      <Header title="Status" onBack={noop} />
      <ScreenScroll>
        <Banner
          icon={CloudOff}
          title="You are offline"
          message="2 steps are saved and will upload by themselves."
        />
        <Banner icon={Link} tone="warning" title="Link no longer valid" />
        <Card style={styles.card}>
          <View style={styles.row}>
            <SyncBadge state="local" />
            <SyncBadge state="uploading" progress={{ current: 3, total: 8 }} />
            <SyncBadge state="synced" />
            <SyncBadge state="failed" />
            <SyncBadge state="needsLocation" />
          </View>
          <View style={styles.row}>
            {['Lea', 'Mia', 'Noor', 'Grandpa'].map(name => (
              <Avatar key={name} name={name} />
            ))}
          </View>
          <View style={styles.row}>
            {['coast', 'loading', 'uncached'].map(mediaId => (
              <MediaImage
                key={mediaId}
                tripId="trip"
                mediaId={mediaId}
                variant="icon"
                dominantColor="#5E8FA8"
                style={styles.image}
              />
            ))}
          </View>
          <ProgressBar fraction={0.6} accessibilityLabel="Upload" />
        </Card>
        <ListSkeleton rowCount={3} />
      </ScreenScroll>
    </Screen>
  ),
};

export const Empty: StoryObj = {
  render: () => (
    <Screen>
      <EmptyState
        illustration="route"
        title="No trips yet – create one"
        message="Add a photo and it lands on the map, at the place and time you took it."
        action={{ label: 'Create a trip', onPress: noop }}
      />
    </Screen>
  ),
};

export const Failure: StoryObj = {
  render: () => (
    <Screen>
      <ErrorState message="The server has a problem." onRetry={noop} />
    </Screen>
  ),
};

export const Offline: StoryObj = {
  render: () => (
    <Screen>
      <OfflineState onRetry={noop} />
    </Screen>
  ),
};

export const Crash: StoryObj = {
  render: () => <CrashScreen onRestart={noop} />,
};

export const Splash: StoryObj = { render: () => <SplashScreen /> };

function ScreenWithToast() {
  useEffect(() => showToast('Link copied', 'success'), []);
  return (
    <Screen>
      <Header title="Toast" onBack={noop} />
    </Screen>
  );
}

export const Toast: StoryObj = { render: () => <ScreenWithToast /> };

export const Dialog: StoryObj = {
  render: () => (
    <ConfirmDialog
      title="Delete this trip?"
      message="Its steps and photos disappear for everyone who follows it."
      confirmLabel="Delete trip"
      isDestructive
      onConfirm={noop}
      onCancel={noop}
    />
  ),
};

export const Actions: StoryObj = {
  render: () => (
    <ActionSheet
      isOpen
      title="Florence"
      subtitle="Day 9"
      onClose={noop}
      actions={[
        { label: 'Edit step', icon: Pencil, onPress: noop },
        {
          label: 'Delete step',
          icon: Trash,
          isDestructive: true,
          onPress: noop,
        },
      ]}
    />
  ),
};
