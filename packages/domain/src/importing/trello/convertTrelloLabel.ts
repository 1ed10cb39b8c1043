import { palette } from '@tidelane/theme';
import { capitalize } from 'es-toolkit';
import type { SourceLabel } from '../SourceBoard';
import type { TrelloLabel } from './parseTrelloExport';

/** Trello's other hues have the same names as the palette's. */
const PALETTE_NAMES_BY_HUE = new Map([
  ['sky', 'Blue'],
  ['blue', 'Indigo'],
  ['lime', 'Teal'],
  ['black', 'Slate'],
  ['', 'Slate'],
]);

/** A label without a name is named after its color, such as "Dark green" for `green_dark`. */
export function convertTrelloLabel({ name, color }: TrelloLabel): SourceLabel {
  const [hue = '', shade = ''] = color.split('_');
  const paletteName = PALETTE_NAMES_BY_HUE.get(hue) ?? capitalize(hue);
  return {
    name: name || capitalize(`${shade} ${hue}`.trim()) || 'Unnamed label',
    color: palette.find(entry => entry.name === paletteName)?.hex,
  };
}
