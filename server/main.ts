import {createApp} from './app';
import {runCommand} from './command';
import {connectDatabase} from './database/connection';
import {migrateDatabase} from './database/migrate';
import {createMailer} from './mailer';
import {createModelClient} from './model/modelClient';
import {parseSettings, settingsSchema} from './settings';

async function startServer(): Promise<void> {
  const settings = parseSettings(settingsSchema, process.env);
  await migrateDatabase(settings.DATABASE_URL);
  const app = await createApp(
    {
      ...connectDatabase(settings.DATABASE_URL),
      mailer: createMailer(settings.SMTP_URL, settings.MAIL_FROM),
      secret: settings.SECRET,
      now: Date.now,
      model: settings.MODEL_URL
        ? createModelClient(settings.MODEL_URL)
        : undefined,
    },
    {logLevel: 'info', trustProxy: settings.TRUST_PROXY},
  );
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void app.close());
  }
  await app.listen({host: settings.HOST, port: settings.PORT});
}

runCommand(startServer);
