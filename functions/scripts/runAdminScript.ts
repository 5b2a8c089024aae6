import {initializeApp} from 'firebase-admin/app';
import {connectFirebase} from '../src/core/firebase';

/**
 * Runs `main` against the project or emulator set in the Firebase environment
 * variables.
 */
export async function runAdminScript(
  usage: string,
  main: (
    argument: string,
    firebase: ReturnType<typeof connectFirebase>,
  ) => Promise<string>,
) {
  const [argument, ...extra] = process.argv.slice(2);
  const {
    GOOGLE_CLOUD_PROJECT,
    GCLOUD_PROJECT,
    GOOGLE_APPLICATION_CREDENTIALS,
    FIREBASE_CONFIG,
  } = process.env;
  try {
    if (!argument || extra.length > 0) {
      throw new Error(`Usage: npm run ${usage}`);
    }
    if (!(
      GOOGLE_CLOUD_PROJECT ||
      GCLOUD_PROJECT ||
      GOOGLE_APPLICATION_CREDENTIALS ||
      FIREBASE_CONFIG
    )) {
      throw new Error(
        'Name the project in GOOGLE_CLOUD_PROJECT and, for an emulator, set FIRESTORE_EMULATOR_HOST.',
      );
    }
    console.log(await main(argument, connectFirebase(initializeApp())));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
