import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import type { ComponentProps } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';

import { LONG_SERVER_URL } from '../../../../dev/fixtures';
import { common } from '../../../i18n/en/common';
import { onboarding } from '../../../i18n/en/onboarding';
import type { ConnectFields, ConnectValues } from '../formRules';
import { ServerConnectView } from './ServerConnectScreen.view';

type Props = Omit<ComponentProps<typeof ServerConnectView>, 'control'> & {
  values: ConnectFields;
  errors?: FieldErrors<ConnectFields>;
};

function ServerConnectForm({ values, errors, ...props }: Props) {
  const { control } = useForm<ConnectFields, unknown, ConnectValues>({
    defaultValues: values,
    errors,
    shouldFocusError: false,
  });
  return <ServerConnectView {...props} control={control} />;
}

const values = {
  serverUrl: 'https://trips.example.org',
  code: 'K7QM-2XWD',
  name: 'Lea',
};
const server = { version: '1.0.0', isOutdated: false };
const { unreachable, notRoampost } = onboarding.connect.serverUrlErrors;

export default {
  title: 'Onboarding/Server connect',
  component: ServerConnectForm,
  args: {
    mode: 'first',
    values,
    isCheckingServer: false,
    isSubmitting: false,
    onServerUrlChange() {},
    onServerUrlBlur() {},
    onFocusField() {},
    onSubmit() {},
    onScan() {},
    onShowUpdateGuide() {},
    onBack() {},
  },
} satisfies Meta<typeof ServerConnectForm>;

type Story = StoryObj<typeof ServerConnectForm>;

export const Empty: Story = {
  args: { values: { serverUrl: '', code: '', name: '' } },
};
export const Checking: Story = { args: { isCheckingServer: true } };
export const Connecting: Story = { args: { server, isSubmitting: true } };
export const WrongCode: Story = {
  args: {
    server,
    errors: { code: { type: 'server', message: common.errors.invalid_code } },
  },
};
export const Unreachable: Story = {
  args: { errors: { serverUrl: { type: 'server', message: unreachable } } },
};
export const NotRoampost: Story = {
  args: { errors: { serverUrl: { type: 'server', message: notRoampost } } },
};
export const Outdated: Story = {
  args: {
    server: { version: '0.9.2', isOutdated: true },
    errors: {
      serverUrl: { type: 'server', message: common.errors.server_outdated },
    },
  },
};
export const FurtherInvite: Story = { args: { mode: 'invite', server } };
export const SignedOutWithLongValues: Story = {
  args: {
    mode: 'expired',
    server,
    values: {
      serverUrl: LONG_SERVER_URL,
      code: 'K7QM-2XWD-9RTA-4HNE-6BZC',
      name: '',
    },
  },
};
