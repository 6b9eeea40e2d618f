// Writes the credits that the app's Licences page shows, from the packages that the app depends on.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

interface Credit {
  name: string;
  licence: string;
  notice: string;
}

interface Manifest {
  license: string;
  author?: string | { name: string };
  dependencies: Record<string, string>;
}

const FONT_PACKAGE = '@expo-google-fonts/figtree';

const read = (path: string): string => readFileSync(path, 'utf8').replaceAll('\r', '');
const manifestIn = (folder: string): Manifest => JSON.parse(read(`${folder}/package.json`)) as Manifest;

function copyrightIn(licence: string): string | undefined {
  return licence.match(/(?<=^\W*)Copyright (\(c\)|\d).*/gm)?.join('\n');
}

/** A licence's terms from a given line on, with each paragraph on one line for a phone to wrap. */
function termsIn(path: string, firstWords: string): string {
  const text = read(`node_modules/${path}`);
  return text
    .slice(text.indexOf(firstWords))
    .replace(/-{4,}/g, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function creditFor(name: string): Credit {
  const folder = `node_modules/${name}`;
  const { license, author } = manifestIn(folder);
  const file = readdirSync(folder).find((entry) => /^licen[cs]e/i.test(entry));
  const copyright = file && copyrightIn(read(`${folder}/${file}`));
  return {
    name,
    licence: license,
    notice: copyright ?? `By ${typeof author === 'object' ? author.name : author}`,
  };
}

const fontLicence = `${FONT_PACKAGE}/LICENSE_FONT`;

const works = [
  { name: 'Figtree', licence: 'OFL-1.1', notice: copyrightIn(read(`node_modules/${fontLicence}`)) },
  { name: 'Material Design Icons', licence: 'Apache-2.0', notice: 'By the Pictogrammers and Google' },
  {
    name: 'BlazeFace',
    licence: 'Apache-2.0',
    notice: 'By Google. The weights come from MediaPipe, repacked for this app.',
  },
];

const libraries = Object.keys(manifestIn('.').dependencies)
  .filter((name) => name !== FONT_PACKAGE)
  .map(creditFor);

const texts = {
  MIT: termsIn('react/LICENSE', 'Permission is hereby granted'),
  'Apache-2.0': termsIn('typescript/LICENSE.txt', 'Apache License'),
  'OFL-1.1': termsIn(fontLicence, 'SIL OPEN FONT LICENSE'),
};

const uncovered = libraries.find(({ licence }) => !(licence in texts));
if (uncovered) throw new Error(`Add the text of ${uncovered.licence}, which ${uncovered.name} is under.`);

writeFileSync('src/config/licences.generated.json', JSON.stringify({ works, libraries, texts }));
