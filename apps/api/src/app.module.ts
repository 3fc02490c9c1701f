import { Module, type DynamicModule } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';

import { AccountModule } from './account/account.module.ts';
import { AuthModule } from './auth/auth.module.ts';
import { BookingsModule } from './bookings/bookings.module.ts';
import { CleanupModule } from './cleanup/cleanup.module.ts';
import { ClientsModule } from './clients/clients.module.ts';
import type { Settings } from './config/settings.ts';
import { DatabaseModule } from './database/database.module.ts';
import { HealthModule } from './health/health.module.ts';
import { MediaModule } from './media/media.module.ts';
import { PhotosModule } from './photos/photos.module.ts';
import { ProfileModule } from './profile/profile.module.ts';
import { SyncModule } from './sync/sync.module.ts';

@Module({
  imports: [
    DatabaseModule,
    HealthModule,
    AuthModule,
    AccountModule,
    CleanupModule,
    ProfileModule,
    ClientsModule,
    BookingsModule,
    PhotosModule,
    MediaModule,
    SyncModule,
  ],
})
export class AppModule {
  static with(settings: Settings): DynamicModule {
    const config = ConfigModule.forRoot({
      isGlobal: true,
      ignoreEnvFile: true,
      skipProcessEnv: true,
      load: [() => settings],
    });
    return { module: AppModule, imports: [config] };
  }
}
