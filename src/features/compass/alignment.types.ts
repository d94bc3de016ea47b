import type { StoreApi } from 'zustand/vanilla';
import type { PanelAim } from '@/domain/aim/panelAim';
import type { AlignmentError } from '@/domain/alignment/alignmentError';
import type { Attitude } from '@/domain/orientation/attitude';
import type { Emitter } from '@/lib/subscription';

export type AlignmentMode = 'camera' | 'panel';

export type AlignmentFrame = { attitude: Attitude; error: AlignmentError };

export type AlignmentReadout = {
  /** The measured aim; null before the first reading and during interference. */
  aim: PanelAim | null;
  hasInterference: boolean;
  isLocked: boolean;
  /** The target at the latest lock. It stays after the phone is lifted from the panel. */
  lockedAim: PanelAim | null;
};

export type Alignment = {
  target: PanelAim;
  mode: AlignmentMode;
  /** Emits at the sensor's rate, for views that move shared values. */
  frames: Emitter<AlignmentFrame>;
  readout: StoreApi<AlignmentReadout>;
};

export type AlignmentModeControl = {
  mode: AlignmentMode;
  /** Why on-panel mode replaced the camera that the user chose. */
  cameraProblem: 'denied' | 'unavailable' | null;
  chooseMode: (mode: AlignmentMode) => void;
  reportCameraUnavailable: () => void;
};

export type ModeViewProps = {
  alignment: Alignment;
  modeControl: AlignmentModeControl;
  /** Says which time the target is for. */
  description: string;
};
