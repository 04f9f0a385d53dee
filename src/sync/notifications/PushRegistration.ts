import { deletePushToken, savePushToken } from '../../api';
import type { PushChannel } from '../../platform/notifications';
import type { Account } from '../accounts/Accounts';

/** Keeps the channel, and each server's copy of its token, in line with the setting. */
export class PushRegistration {
  private pushToken: string | null = null;
  private readonly sentTokens = new WeakMap<Account, string | null>();

  constructor(private readonly channel: PushChannel) {}

  /** Without push, the notification list still fills through sync. */
  async setEnabled(isEnabled: boolean): Promise<void> {
    if (isEnabled) {
      this.pushToken = await this.channel.register().catch(() => null);
    } else {
      this.pushToken = null;
      await this.channel.unregister();
    }
  }

  async sendToken(account: Account): Promise<void> {
    const { pushToken } = this;
    if (this.sentTokens.get(account) !== pushToken) {
      await (pushToken
        ? savePushToken(account.api, pushToken)
        : deletePushToken(account.api));
      this.sentTokens.set(account, pushToken);
    }
  }
}
