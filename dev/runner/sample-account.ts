import { signInApiUser } from '@/test/support/api-user';
import { createSourceRenderer } from '@/test/support/source-renderer';

import { getFunctionUrl } from '../addresses';
import { seedArchive } from '../seed/seed-archive';
import { createDevContext } from '../server/dev-context';
import { TEST_LOGINS, getIdentityForEmail } from '../test-logins';

/** Creates the lived-in test login with its archive. A repeat changes nothing. */
export async function seedSampleAccount(basePort: number): Promise<void> {
  const user = await signInApiUser(
    {
      apiUrl: getFunctionUrl(basePort, 'api'),
      authEmulatorHost: String(process.env.FIREBASE_AUTH_EMULATOR_HOST),
    },
    getIdentityForEmail(TEST_LOGINS.livedIn.email),
  );
  await user.call('createAccount', {});
  const context = createDevContext(createSourceRenderer());
  await seedArchive(context, user.accountId);
  await Promise.all([context.renderer.close(), context.firestore.terminate()]);
}
