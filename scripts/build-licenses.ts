// Collects the license notices of the packages, fonts and data in the app, for the Licences screen.
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { splitParagraphs } from './splitParagraphs';

const OUTPUT_PATH = 'src/generated/licenses.ts';
const DATA_NOTICE_PATH = 'src/core/catalog/tables/LICENSES.txt';
const NOTICE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;
/** Expo and React Native list their build tools as dependencies. None of these is part of the app. */
const BUILD_TOOL_PATTERNS = [
  /^@types\//,
  /^@babel\/(?!runtime$)/,
  /^@expo\/(cli|config|env|fingerprint|image-utils|local-build|plist|prebuild|schema-utils)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(expo-modules-autolinking|hermes-compiler|react-devtools-core|yargs)$/,
  /babel-|jest|metro/,
];

interface PackageManifest {
  readonly name: string;
  readonly license?: unknown;
  readonly dependencies?: Record<string, string>;
}

interface LicenseEntry {
  readonly name: string;
  readonly license: string;
  /** Most notices share their paragraphs, and Hermes stores each distinct string once. */
  readonly paragraphs: readonly string[];
}

function buildLicenses(): void {
  const entriesByName = new Map(
    listPackageDirectories()
      .map(readEntry)
      .map((entry) => [entry.name, entry]),
  );
  const entries: LicenseEntry[] = [
    {
      name: 'Microsoft, PrismarineJS, Blockception, PMMP',
      license: 'MIT, BSD-3-Clause, CC0-1.0',
      paragraphs: splitParagraphs(readFileSync(DATA_NOTICE_PATH, 'utf8')),
    },
    ...[...entriesByName.values()].sort((first, second) => first.name.localeCompare(second.name, 'en')),
  ];
  mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
  writeFileSync(
    OUTPUT_PATH,
    'export interface LicenseEntry { readonly name: string; readonly license: string; readonly paragraphs: readonly string[] }\n' +
      `export const LICENSE_ENTRIES: readonly LicenseEntry[] = ${JSON.stringify(entries)};\n`,
  );
}

/** Returns the app's direct and transitive dependencies. */
function listPackageDirectories(): string[] {
  const rootDirectory = process.cwd();
  const directories = new Set([rootDirectory]);
  // A Set's iterator also visits the values that are added during the loop.
  for (const directory of directories) {
    for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
      const isBuildTool = BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name));
      if (!isBuildTool) directories.add(findPackageDirectory(name, directory));
    }
  }
  directories.delete(rootDirectory);
  return [...directories];
}

function findPackageDirectory(name: string, searchDirectory: string): string {
  const packageDirectory = path.join(searchDirectory, 'node_modules', name);
  if (existsSync(packageDirectory)) return packageDirectory;
  if (searchDirectory === process.cwd()) throw new Error(`Package "${name}" is not installed`);
  return findPackageDirectory(name, path.dirname(searchDirectory));
}

/** A package without a notice file gets the address of its page instead. */
function readEntry(directory: string): LicenseEntry {
  const { name, license } = readManifest(directory);
  const notices = readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && NOTICE_FILE_PATTERN.test(entry.name))
    .map((entry) => readFileSync(path.join(directory, entry.name), 'utf8'));
  return {
    name,
    license: typeof license === 'string' ? license : '',
    paragraphs: splitParagraphs(notices.join('\n\n') || `https://www.npmjs.com/package/${name}`),
  };
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

buildLicenses();
