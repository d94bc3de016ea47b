import type { ReactElement } from 'react';
import { BrowserApp } from './BrowserApp';
import { PhoneFrame } from './PhoneFrame';

const MIN_FRAME_WINDOW_WIDTH = 760;

/** A wide window shows the app in a phone-sized frame, with the controls beside it. */
export default function BrowserRoot(): ReactElement {
  return window.innerWidth >= MIN_FRAME_WINDOW_WIDTH ? <PhoneFrame /> : <BrowserApp />;
}
