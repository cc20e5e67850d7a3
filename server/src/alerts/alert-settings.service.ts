import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { lockUser } from '../account/lock-user.js';
import { Session } from '../auth/session.entity.js';
import type { AuthenticatedSession } from '../auth/session.service.js';
import { AlertSettings } from './alert-settings.entity.js';
import type { AlertSettingsDto, AlertSettingsUpdate, PushRegistration } from './dto/alerts.dto.js';

const DEFAULT_SETTINGS = { enabled: false, level: 'rare', homeLat: null, homeLng: null, radiusKm: 25 } as const;

@Injectable()
export class AlertSettingsService {
  constructor(private readonly dataSource: DataSource) {}

  async getSettings({ id, userId }: AuthenticatedSession): Promise<AlertSettingsDto> {
    const settings = await this.dataSource.manager.findOneBy(AlertSettings, { userId });
    const session = await this.dataSource.manager.findOneBy(Session, { id });
    const { enabled, level, homeLat, homeLng, radiusKm } = settings ?? DEFAULT_SETTINGS;
    return { enabled, level, homeLat, homeLng, radiusKm, pushToken: session?.pushToken ?? null };
  }

  async saveSettings({ id, userId }: AuthenticatedSession, update: AlertSettingsUpdate): Promise<AlertSettingsDto> {
    const { pushToken, language, speciesNameLanguage, ...accountSettings } = update;
    await this.dataSource.transaction(async (transaction) => {
      await lockUser(transaction, userId);
      await transaction.upsert(AlertSettings, { userId, ...accountSettings }, ['userId']);
      await storeRegistration(transaction, id, { pushToken, language, speciesNameLanguage });
    });
    return { ...accountSettings, pushToken };
  }

  registerPushToken(sessionId: string, registration: PushRegistration): Promise<void> {
    return storeRegistration(this.dataSource.manager, sessionId, registration);
  }
}

async function storeRegistration(manager: EntityManager, sessionId: string, registration: PushRegistration) {
  await manager.update(
    Session,
    { id: sessionId },
    { ...registration, pushTokenRegisteredAt: () => 'clock_timestamp()' },
  );
}
