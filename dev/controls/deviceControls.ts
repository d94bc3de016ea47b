import { toPanelAim } from '@/domain/aim/panelAim';
import { getSunPosition } from '@/domain/sun/sunPosition';
import { MS_PER_DAY, MS_PER_HOUR } from '@/domain/time/timeRange';
import type { Fakes } from '../fakes/fakes';
import { LOCATION_MODES } from '../fakes/location.fake';
import { MOTION_MODES } from '../fakes/motion.fake';
import type { FakePermission } from '../fakes/permission.fake';
import { getCameraPose, getPoseOnPanel } from '../fakes/phonePose';
import { STORAGE_MODES } from '../fakes/storage.fake';
import { createModeActions, type DevControls } from './controls';

const RETURN_DELAY_MS = 100;

function createPermissionActions({ setPermission }: FakePermission): DevControls[string] {
  return { granted: () => setPermission('granted'), blocked: () => setPermission('blocked') };
}

function createPoseActions({ motionSource, locationSource, clock }: Fakes): DevControls[string] {
  function movePhone(turnDeg: number, raiseDeg: number): void {
    const { headingDeg, pitchDeg } = motionSource.pose;
    motionSource.pose = { headingDeg: headingDeg + turnDeg, pitchDeg: pitchDeg + raiseDeg };
  }

  return {
    'left 10°': () => movePhone(-10, 0),
    'left 2°': () => movePhone(-2, 0),
    'right 2°': () => movePhone(2, 0),
    'right 10°': () => movePhone(10, 0),
    'down 10°': () => movePhone(0, -10),
    'down 2°': () => movePhone(0, -2),
    'up 2°': () => movePhone(0, 2),
    'up 10°': () => movePhone(0, 10),
    'camera at the sun'() {
      motionSource.pose = getCameraPose(
        getSunPosition(clock.getNowMs(), locationSource.coordinates),
      );
    },
    'on a panel facing the sun'() {
      motionSource.pose = getPoseOnPanel(
        toPanelAim(getSunPosition(clock.getNowMs(), locationSource.coordinates)),
      );
    },
  };
}

/** The controls of what only the browser fakes: sensors, permissions and the app's lifecycle. */
export function createDeviceControls(fakes: Fakes): DevControls {
  const { appLifecycle, clock, notificationScheduler } = fakes;

  function returnAfter(durationMs: number): void {
    appLifecycle.setForeground(false);
    clock.setTime(clock.getNowMs() + durationMs);
    clock.startTimer(() => appLifecycle.setForeground(true), RETURN_DELAY_MS);
  }

  return {
    'Leave the app for': {
      '1 h': () => returnAfter(MS_PER_HOUR),
      '5 h': () => returnAfter(5 * MS_PER_HOUR),
      '25 h': () => returnAfter(MS_PER_DAY + MS_PER_HOUR),
    },
    Phone: createPoseActions(fakes),
    Motion: createModeActions(MOTION_MODES, fakes.motionSource),
    Location: createModeActions(LOCATION_MODES, fakes.locationSource),
    Camera: createPermissionActions(fakes.cameraPermission),
    Notifications: {
      ...createPermissionActions(notificationScheduler),
      'show pending': () =>
        window.alert(JSON.stringify(notificationScheduler.pendingBriefings, null, 2)),
      'tap the briefing': notificationScheduler.tapBriefing,
    },
    Storage: createModeActions(STORAGE_MODES, fakes.storage),
  };
}
