import { getFigureKey } from '../illustrations/core/drawFigure';
import type { Figure } from '../illustrations/core/types';
import { figures } from '../illustrations/plumage/muscicapidae';

const FIGURE_KEY = 'luscinia-svecica-male';
export const ARTWORK_SIZE = 1024;

export function getBluethroat(): Figure {
  const figure = figures.find((candidate) => getFigureKey(candidate) === FIGURE_KEY);
  if (!figure) throw new Error(`plumage/muscicapidae.ts has no figure ${FIGURE_KEY}`);
  return figure;
}

export function createDocument(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${ARTWORK_SIZE}" height="${ARTWORK_SIZE}">${content}</svg>`;
}
