import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { createFakeClock } from '@dev/fakes/clock.fake';
import { downloadForecast } from './forecastDownload';
import { createWeatherSource } from './weather.service';

const NOW_MS = Date.parse('2027-07-01T00:30Z');
const SPOT = { lat: -25.89871, lon: 139.35172, tz: 'Australia/Brisbane' };

function createBody(cloudCover, temperatures = [16.5, 17]) {
  const time = [NOW_MS / 1000, NOW_MS / 1000 + 900];
  return JSON.stringify({
    minutely_15: { time, cloud_cover: cloudCover, temperature_2m: temperatures, is_day: [1, 1] },
  });
}

/** Starts a download from a loopback server. Without `status`, the server never answers. */
async function startDownload(status, body) {
  const server = createServer(
    (_request, response) => status && response.writeHead(status).end(body),
  ).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  const clock = createFakeClock('UTC');
  clock.setTime(NOW_MS);
  const source = createWeatherSource(`http://127.0.0.1:${server.address().port}`);
  return {
    clock,
    requestEvent: once(server, 'request'),
    download: downloadForecast(source, clock, SPOT),
  };
}

it('parses a good reply', async () => {
  const { download } = await startDownload(200, createBody([38, 40]));

  expect((await download).slices[0]).toEqual({
    timeMs: NOW_MS,
    cloudPct: 38,
    tempC: 16.5,
    isDay: true,
  });
});

it('sends only rounded coordinates and a range from local midnight', async () => {
  const { requestEvent, download } = await startDownload(200, createBody([38, 40]));
  const [[request]] = await Promise.all([requestEvent, download]);

  expect(decodeURIComponent(request.url).split(/[?&]/)).toEqual([
    '/v1/forecast',
    'latitude=-25.90',
    'longitude=139.35',
    'minutely_15=cloud_cover,temperature_2m,is_day',
    'timeformat=unixtime',
    'timezone=GMT',
    'start_minutely_15=2027-06-30T14:00',
    'end_minutely_15=2027-07-08T13:45',
  ]);
});

it('drops a slice with null cloud and keeps one with a null temperature', async () => {
  const { download } = await startDownload(200, createBody([null, 40], [16, null]));

  expect((await download).slices).toMatchObject([{ cloudPct: 40, tempC: null }]);
});

it.each([
  ['only nulls', 200, createBody([null, null]), 'no slice'],
  ['truncated JSON', 200, createBody([38, 40]).slice(0, 60), 'JSON'],
  ['a captive portal', 200, '<html>Sign in to the campground Wi-Fi</html>', 'JSON'],
  ['another format', 200, '{"hourly":{}}', 'minutely_15'],
  ['status 400', 400, '{"error":true}', 'HTTP 400'],
  ['status 429', 429, '{"error":true}', 'HTTP 429'],
  ['status 503', 503, '', 'HTTP 503'],
])('rejects %s', async (_name, status, body, expectedMessage) => {
  const { download } = await startDownload(status, body);

  await expect(download).rejects.toThrow(expectedMessage);
});

it('rejects and closes the connection after 10 s without an answer', async () => {
  const { clock, requestEvent, download } = await startDownload();
  const [request] = await requestEvent;

  clock.fastForward(10_000, async () => undefined);

  await expect(download).rejects.toThrow('Timed out after 10000 ms');
  await once(request.socket, 'close');
});

it('has no source without an address', () => {
  expect(createWeatherSource(undefined)).toBeNull();
});
