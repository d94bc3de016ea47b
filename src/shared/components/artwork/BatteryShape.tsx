import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { artworkColors } from '@/lib/theme';

const CHARGE_BAR_OFFSETS = [0, 14, 28, 42];

/** A deep-cycle battery, sized for the artwork canvas. */
export function BatteryShape(): ReactElement {
  return (
    <G>
      <Rect x={50} y={66} width={18} height={14} rx={3} fill={artworkColors.canvas} />
      <Rect x={118} y={66} width={18} height={14} rx={3} fill={artworkColors.metal} />
      <Rect x={36} y={82} width={114} height={74} rx={10} fill={artworkColors.casing} />
      <Rect x={32} y={76} width={122} height={18} rx={6} fill={artworkColors.cellLight} />
      <Path d="M64 104L48 127H59L56 146L73 121H62Z" fill={artworkColors.sunDeep} />
      {CHARGE_BAR_OFFSETS.map((offset, index) => (
        <Rect
          key={offset}
          x={84 + offset}
          y={112}
          width={10}
          height={26}
          rx={3}
          fill={index < 3 ? artworkColors.charge : artworkColors.cellLight}
        />
      ))}
    </G>
  );
}
