// Writes the license list that Settings shows, from the production packages in package-lock.json.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

interface LockedPackage {
  license?: string;
  dev?: boolean;
  devOptional?: boolean;
  optional?: boolean;
  link?: boolean;
}

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'src/features/settings/licenses.json');
const LICENSE_FILE_PATTERN = /^(licen[sc]e|copying|notice)/i;

/** TypeScript's license file is the unmodified Apache License 2.0. */
const APACHE_LICENSE_TEXT = readLicenseText('node_modules/typescript');

/** Linked into the native modules, and not installed from npm. */
const NATIVE_LIBRARIES = [
  {
    name: 'OpenSSL',
    license: 'Apache-2.0',
    text: `Copyright The OpenSSL Project Authors.\n\n${APACHE_LICENSE_TEXT}`,
  },
  // react-native-compressor links these three on Android.
  { name: 'mp4parser', license: 'Apache-2.0', text: APACHE_LICENSE_TEXT },
  ...['JLayer', 'LAME'].map((name) => ({
    name,
    license: 'LGPL',
    text: 'Distributed under the GNU Lesser General Public License: https://www.gnu.org/licenses/',
  })),
];

function readLicenseText(packagePath: string): string {
  const directory = path.join(PROJECT_DIRECTORY, packagePath);
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .map((entry) => readFileSync(path.join(directory, entry.name), 'utf8'))
    .join('\n\n');
}

function readProductionPackages() {
  const lockText = readFileSync(path.join(PROJECT_DIRECTORY, 'package-lock.json'), 'utf8');
  const lock = JSON.parse(lockText) as { packages: Record<string, LockedPackage> };
  // Optional packages are build tools' binaries for one host system.
  return Object.entries(lock.packages)
    .filter(([packagePath]) => packagePath.startsWith('node_modules/'))
    .filter(([, { dev, devOptional, optional, link }]) => !(dev || devOptional || optional || link))
    .map(([packagePath, { license = 'See the license text' }]) => ({
      name: packagePath.replace(/^.*node_modules\//, ''),
      license,
      text: readLicenseText(packagePath) || `Distributed under the ${license} license.`,
    }));
}

const indexesByParagraph = new Map<string, number>();

function getParagraphIndexes(text: string): number[] {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs.map((wrappedParagraph) => {
    const paragraph = wrappedParagraph.trim().replace(/\s+/g, ' ');
    const index = indexesByParagraph.get(paragraph) ?? indexesByParagraph.size;
    indexesByParagraph.set(paragraph, index);
    return index;
  });
}

const packagesByName = new Map(
  [...NATIVE_LIBRARIES, ...readProductionPackages()].map((entry) => [entry.name, entry]),
);
const packages = [...packagesByName.values()]
  .sort((left, right) => left.name.localeCompare(right.name, 'en'))
  .map(({ name, license, text }) => ({
    name,
    license,
    paragraphIndexes: getParagraphIndexes(text),
  }));

writeFileSync(
  OUTPUT_PATH,
  `${JSON.stringify({ packages, paragraphs: [...indexesByParagraph.keys()] })}\n`,
);
console.log(
  `Wrote ${packages.length} packages to ${path.relative(PROJECT_DIRECTORY, OUTPUT_PATH)}`,
);
