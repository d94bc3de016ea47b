import type { PanelAim } from '@/domain/aim/panelAim';
import {
  AZIMUTH_TOLERANCE_DEG,
  getAlignmentError,
  getNextCorrection,
  TILT_TOLERANCE_DEG,
  type AlignmentError,
} from '@/domain/alignment/alignmentError';
import { formatAngle } from '@/lib/format/directionText';
import { capitalizeText } from '@/lib/format/listText';
import type { AlignmentMode, AlignmentReadout } from './alignment.types';

export const INTERFERENCE_ADVICE =
  'Move away from steel and magnets, then wave the phone in a figure of eight.';

type Instruction = { title: string; subtitle: string };

/** Beyond this tilt the camera or screen faces the ground, and its azimuth is unstable. */
const FACE_DOWN_TILT_DEG = 135;

const FACE_DOWN_INSTRUCTIONS: Record<AlignmentMode, Instruction> = {
  camera: { title: 'Raise the phone', subtitle: 'Point the camera at the sky' },
  panel: { title: 'Turn the phone over', subtitle: 'Lay it face up on the panel' },
};

export function formatTurn(turnDeg: number): string {
  return `${turnDeg > 0 ? 'right' : 'left'} ${formatAngle(Math.abs(turnDeg))}`;
}

function formatRaise(raiseDeg: number): string {
  return `${raiseDeg > 0 ? 'up' : 'down'} ${formatAngle(Math.abs(raiseDeg))}`;
}

/** A steeper panel faces lower in the sky, so the camera moves against the tilt. */
function getCameraInstruction({ turnDeg, tiltDeg }: AlignmentError): Instruction {
  const corrections = [
    Math.abs(turnDeg) > AZIMUTH_TOLERANCE_DEG && formatTurn(turnDeg),
    Math.abs(tiltDeg) > TILT_TOLERANCE_DEG && formatRaise(-tiltDeg),
  ];
  return {
    title: capitalizeText(corrections.filter(Boolean).join(', ')),
    subtitle: 'Bring the yellow target into the ring',
  };
}

export function getAlignmentInstruction(
  { aim, hasInterference, isLocked }: AlignmentReadout,
  target: PanelAim,
  mode: AlignmentMode,
): Instruction {
  if (hasInterference) return { title: 'Magnetic interference', subtitle: INTERFERENCE_ADVICE };
  if (!aim) return { title: 'Finding north…', subtitle: 'Hold the phone away from the vehicle' };
  if (isLocked) {
    return {
      title: 'Aligned',
      subtitle:
        mode === 'panel' ? 'Your panel is on target' : 'Face your panel the way the camera points',
    };
  }

  if (aim.tiltDeg > FACE_DOWN_TILT_DEG) return FACE_DOWN_INSTRUCTIONS[mode];

  const error = getAlignmentError(aim, target);
  const correction = getNextCorrection(aim, error);
  if (!correction) return { title: 'Hold it there', subtitle: 'Keep still for two seconds' };
  if (mode === 'camera') return getCameraInstruction(error);
  return correction === 'turn'
    ? {
        title: `Turn the panel ${formatTurn(error.turnDeg)}`,
        subtitle: 'As seen from behind the panel',
      }
    : {
        title: `Tilt it ${formatRaise(error.tiltDeg)}`,
        subtitle: 'Keep the phone face up on the panel',
      };
}
