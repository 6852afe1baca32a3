import { Tile, type ColorName } from '@/ui';

const MONOGRAM_COLORS: ColorName[] = ['pink', 'accent', 'orange', 'teal', 'violet'];

/** The site's initial. Neighboring letters get different colors. */
export function SiteTile({ name, size }: { name: string; size?: number }) {
  const [initial = ''] = name.toUpperCase();
  const color = MONOGRAM_COLORS[(initial.codePointAt(0) ?? 0) % MONOGRAM_COLORS.length];
  return <Tile color={color} text={initial} size={size} />;
}
