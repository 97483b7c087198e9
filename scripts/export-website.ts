import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { generateSW } from 'workbox-build';

import { MEGABYTE } from '@/domain/limits';

import { runExpoCli } from './expo-cli';

const REGISTRATION_SCRIPT =
  "addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'));\n";

/** Precaches the site's own files, so that it opens offline. API responses are never cached here. */
async function addServiceWorker(websiteDirectory: string): Promise<void> {
  const indexPath = join(websiteDirectory, 'index.html');
  const html = await readFile(indexPath, 'utf8');
  await writeFile(join(websiteDirectory, 'register-sw.js'), REGISTRATION_SCRIPT);
  await writeFile(
    indexPath,
    html.replace('</body>', '<script src="/register-sw.js" defer></script></body>'),
  );
  await generateSW({
    globDirectory: websiteDirectory,
    globPatterns: ['**/*.{html,js,css,ttf,svg,png,ico}'],
    // Expo exports fonts under assets/node_modules, which the default pattern ignores.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 10 * MEGABYTE,
    navigateFallback: '/index.html',
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: join(websiteDirectory, 'sw.js'),
  });
}

/** `projectDirectory` selects the entry point: `.` for production, `dev` for the stand-ins. */
export async function exportWebsite(
  projectDirectory: string,
  outputDirectory: string,
  extraArguments: string[] = [],
): Promise<void> {
  const options = ['--platform', 'web', '--output-dir', outputDirectory, ...extraArguments];
  await runExpoCli(['export', ...options, projectDirectory]);
  await addServiceWorker(outputDirectory);
}
