import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { AlertRulesService } from '../alerts/alert-rules.service.js';
import { SignInService } from '../auth/sign-in.service.js';
import { SharingService } from '../sightings/sharing.service.js';
import { lockUser } from './lock-user.js';
import { User } from './user.entity.js';

@Injectable()
export class AccountService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly signIn: SignInService,
    private readonly alertRules: AlertRulesService,
    private readonly sharing: SharingService,
  ) {}

  async deleteAccount(userId: string): Promise<void> {
    await this.dataSource.transaction(async (transaction) => {
      // The challenge is locked before the user, in the same order as sign-in locks them.
      const user = await transaction.findOneBy(User, { id: userId });
      if (user) await this.signIn.deleteAddressRows(transaction, user.email);
      await lockUser(transaction, userId);
      await this.alertRules.deleteUserAlerts(transaction, userId);
      await this.sharing.withdrawAllSightings(transaction, userId);
      // Every other row of the user cascades from this one.
      await transaction.delete(User, { id: userId });
    });
  }
}
