import { readBuildSettings } from './env';

const MONITOR_VARIABLES = {
  EXPO_PUBLIC_MONITOR_EVENT_URL: 'https://monitor.example/events',
  EXPO_PUBLIC_MONITOR_DELETION_URL: 'https://monitor.example/deletions',
};

function readWithVariables(variables: Record<string, string>) {
  Object.keys(process.env).filter(name => name.startsWith('EXPO_PUBLIC_')).forEach(name => delete process.env[name]);
  Object.assign(process.env, variables);
  return readBuildSettings();
}

it('defaults to the Nordic UART Service and no monitoring', () => {
  expect(readWithVariables({})).toEqual({
    gatewayUuids: {
      service: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
      write: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
      notify: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
    },
    monitorUrls: null,
  });
});

it('treats an empty variable as unset', () => {
  expect(readWithVariables({ EXPO_PUBLIC_GATEWAY_WRITE_UUID: '', EXPO_PUBLIC_MONITOR_EVENT_URL: '' })).toEqual(readWithVariables({}));
});

it('converts a UUID to lower case', () => {
  const { gatewayUuids } = readWithVariables({ EXPO_PUBLIC_GATEWAY_SERVICE_UUID: 'ABCD0001-B5A3-F393-E0A9-E50E24DCCA9E' });

  expect(gatewayUuids.service).toBe('abcd0001-b5a3-f393-e0a9-e50e24dcca9e');
});

it.each([
  'EXPO_PUBLIC_GATEWAY_SERVICE_UUID',
  'EXPO_PUBLIC_GATEWAY_WRITE_UUID',
  'EXPO_PUBLIC_GATEWAY_NOTIFY_UUID',
])('names %s when it is not a 128-bit UUID', (name) => {
  expect(() => readWithVariables({ [name]: 'ffe0' })).toThrow(`${name}=ffe0: expected a 128-bit UUID`);
});

it('accepts two HTTPS URLs', () => {
  expect(readWithVariables(MONITOR_VARIABLES).monitorUrls).toEqual({
    event: 'https://monitor.example/events',
    deletion: 'https://monitor.example/deletions',
  });
});

describe.each(Object.keys(MONITOR_VARIABLES))('%s', (name) => {
  it.each(['http://monitor.example/', 'monitor.example', 'https://'])('is named when it is %s', (value) => {
    expect(() => readWithVariables({ ...MONITOR_VARIABLES, [name]: value })).toThrow(`${name}=${value}: expected`);
  });

  it('is named when only the other URL is set', () => {
    expect(() => readWithVariables({ ...MONITOR_VARIABLES, [name]: '' })).toThrow(`${name}=: required`);
  });
});
