import { VIEWS, type View } from './views';

function requireLine(key: string, path: string): string {
  const property = key.includes('-') ? `'${key}'` : key;
  return `${property}: require('../../assets/${path}.webp'),`;
}

function viewTable(view: View, styleIds: readonly string[]): string {
  const lines = styleIds.map((id) => `    ${requireLine(id, `styles/${id}-${view}`)}`);
  return [`  ${view}: {`, ...lines, '  },'].join('\n');
}

/** The source of the app's picture table. Metro bundles only the files that a literal `require` names. */
export function pictureIndex(styleIds: readonly string[], categories: readonly string[]): string {
  const sortedIds = [...styleIds].sort();
  return `// Written by \`npm run art\`. Do not edit.
import type { ImageRequireSource } from 'react-native';

export type StyleView = ${VIEWS.map((view) => `'${view}'`).join(' | ')};

const STYLE_PICTURES: Record<StyleView, Record<string, ImageRequireSource>> = {
${VIEWS.map((view) => viewTable(view, sortedIds)).join('\n')}
};

const COVERS = {
${categories.map((category) => `  ${requireLine(category, `covers/${category}`)}`).join('\n')}
};

/** A style's 3:4 picture. */
export function stylePicture(id: string, view: StyleView = 'front'): ImageRequireSource {
  return STYLE_PICTURES[view][id];
}

/** A category's 3:2 cover, whose left third is light enough for a dark title. */
export function coverPicture(category: keyof typeof COVERS): ImageRequireSource {
  return COVERS[category];
}
`;
}
