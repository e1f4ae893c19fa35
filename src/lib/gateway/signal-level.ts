export type SignalLevel = 'weak' | 'fair' | 'good' | 'strong';

const STRONG_RSSI_DBM = -60;
const GOOD_RSSI_DBM = -72;
const FAIR_RSSI_DBM = -84;

export function getSignalLevel(rssi: number | null): SignalLevel {
  // iOS reports 127 when it has no reading.
  if (rssi === null || rssi > 0 || rssi < FAIR_RSSI_DBM)
    return 'weak';
  if (rssi < GOOD_RSSI_DBM)
    return 'fair';
  return rssi < STRONG_RSSI_DBM ? 'good' : 'strong';
}
