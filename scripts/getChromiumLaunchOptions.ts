import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** The headless shell comes first, because it opens a page in a fraction of the time. */
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium'];

/** WebGL runs in software, for machines without a GPU. Nothing else goes through the emulated GPU. */
const LAUNCH_ARGUMENTS = [
  '--enable-unsafe-swiftshader',
  '--disable-gpu-compositing',
  '--disable-gpu-rasterization',
  '--disable-quic',
];

/** Launches CHROMIUM_PATH, or else the Chromium on PATH. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return { executablePath, args: LAUNCH_ARGUMENTS };
}
