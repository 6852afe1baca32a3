import { Tile, type ColorName } from '@/ui';

const MONOGRAM_COLORS: ColorName[] = ['orange', 'accent', 'teal', 'violet', 'pink'];

/** The site's initial, in a color that follows from its name. */
export function SiteTile({ name, size }: { name: string; size?: number }) {
  const characters = [...name];
  const checksum = characters.reduce(
    (sum, character, index) => sum + character.charCodeAt(0) * (index + 1),
    0,
  );
  const color = MONOGRAM_COLORS[checksum % MONOGRAM_COLORS.length];
  return <Tile color={color} text={characters[0]?.toUpperCase()} size={size} />;
}
