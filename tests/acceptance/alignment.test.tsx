import { screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { getCameraPose, getPoseOnPanel } from '@dev/fakes/phonePose';
import { advanceTime, getMetricText, pressControls, renderApp } from '../support/renderApp';

const TARGET = { azimuthDeg: 37, tiltDeg: 59 };

async function openAlignment(scenario, pose = getPoseOnPanel({ azimuthDeg: 25, tiltDeg: 50 })) {
  const app = await renderApp(scenario);
  app.motionSource.pose = pose;
  await pressControls('Compass', 'Line up with AR');
  return app;
}

describe('with the camera denied', () => {
  it('switches to on-panel mode, with the reason', async () => {
    await openAlignment('pro-camera-denied');

    expect(screen.getByRole('radio', { name: 'On panel' })).toBeChecked();
    expect(screen.getByRole('alert')).toHaveTextContent(/isn’t allowed to use the camera/);
  });

  it('guides with tones and haptic pulses', async () => {
    const { feedbackPlayer } = await openAlignment('pro-camera-denied');

    await advanceTime(1000);

    expect(screen.getByText('Turn the panel right 12°')).toBeOnTheScreen();
    expect(feedbackPlayer.tones).toEqual(['pulse', 'pulse']);
    expect(feedbackPlayer.haptics).toEqual(['pulse', 'pulse']);
  });

  it('asks for the tilt once the direction is right', async () => {
    await openAlignment('pro-camera-denied', getPoseOnPanel({ ...TARGET, tiltDeg: 50 }));

    expect(await screen.findByText('Tilt it up 9°')).toBeOnTheScreen();
  });

  it('locks with one distinct cue and then stays silent', async () => {
    const { feedbackPlayer } = await openAlignment('pro-camera-denied', getPoseOnPanel(TARGET));

    await advanceTime(4000);

    expect(screen.getByText('Aligned')).toBeOnTheScreen();
    expect(feedbackPlayer.tones.slice(-2)).toEqual(['pulse', 'lock']);
  });

  it('keeps the pulses and drops the tones when muted', async () => {
    const { feedbackPlayer } = await openAlignment('pro-camera-denied');

    await pressControls('Turn sound off');
    await advanceTime(1000);

    expect(feedbackPlayer).toMatchObject({ tones: [], haptics: ['pulse', 'pulse'] });
  });

  it('never locks during magnetic interference', async () => {
    const app = await openAlignment('pro-camera-denied', getPoseOnPanel(TARGET));
    app.motionSource.mode = 'interference';

    await advanceTime(4000);

    expect(screen.getByText('Magnetic interference')).toBeOnTheScreen();
    expect(app.feedbackPlayer.tones).toEqual([]);
  });
});

describe('with the camera allowed', () => {
  it('locks when the camera points at the sun, and stores that aim', async () => {
    await openAlignment('pro-basic', getCameraPose({ azimuthDeg: 37, altitudeDeg: 31 }));

    await pressControls('Use this aim in my estimates', 'Today');

    expect(screen.getByText(/^Aimed 37° NE, tilt 59°/)).toBeOnTheScreen();
    expect(getMetricText('Output now')).toBe('120 W');
  });

  it('falls back to on-panel mode when the camera does not start', async () => {
    function FailingPreview({ onUnavailable }) {
      useEffect(onUnavailable, [onUnavailable]);
      return null;
    }
    await renderApp('pro-basic', { services: { CameraPreview: FailingPreview } });

    await pressControls('Compass', 'Line up with AR');

    expect(screen.getByRole('alert')).toHaveTextContent(/camera isn’t available/);
  });

  it('stops the camera, sensors and sound in the background', async () => {
    const app = await openAlignment('pro-basic');
    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();

    await app.setForeground(false);

    expect(screen.queryByTestId('camera-preview')).toBeNull();
    expect(app.motionSource.listenerCount).toBe(0);
    expect(app.feedbackPlayer.areTonesLoaded).toBe(false);
  });

  it('keeps the screen awake until it is closed', async () => {
    const app = await openAlignment('pro-basic');
    expect(app.appLifecycle.keepAwakeTags.size).toBe(1);

    await pressControls('Close');

    expect(app.appLifecycle.keepAwakeTags.size).toBe(0);
  });
});

it('gives the aim in words without a magnetometer', async () => {
  const app = await renderApp('pro-basic');
  app.motionSource.mode = 'noCompass';

  await pressControls('Compass', 'Line up with AR');

  expect(
    screen.getByText(/Use a hand compass or a map to face your panel 37° NE, tilt 59°/),
  ).toBeOnTheScreen();
});
