import { StyleSheet } from 'react-native';

export const PLACEHOLDER_COLOR = '#A8ACA8';

export const styles = StyleSheet.create({
  wideShell: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 20, padding: 8, backgroundColor: '#202322' },
  narrowShell: { flex: 1, flexDirection: 'column-reverse', backgroundColor: '#202322' },
  phoneFrame: { width: 390, height: '100%', maxHeight: 844, overflow: 'hidden', borderRadius: 24, boxShadow: '0 0 0 6px #000000' },
  fill: { flex: 1, overflow: 'hidden' },
  widePanel: { width: 340, height: '100%', maxHeight: 844, flexShrink: 1 },
  narrowPanel: { maxHeight: '55%' },
  handle: { minHeight: 32, flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 8 },
  sections: { gap: 8, padding: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  heading: { marginTop: 8, color: PLACEHOLDER_COLOR, fontSize: 11, fontWeight: '700', textTransform: 'uppercase' },
  text: { color: '#FFFFFF', fontSize: 13 },
  activeText: { color: '#1B1B1B' },
  log: { color: '#D5DECE', fontFamily: 'monospace', fontSize: 11 },
  button: { paddingHorizontal: 10, paddingVertical: 5, borderRadius: 8, backgroundColor: '#363A38' },
  activeButton: { backgroundColor: '#A3E635' },
  input: { flex: 1, minWidth: 0, paddingHorizontal: 8, paddingVertical: 4, borderWidth: 1, borderColor: '#A3E635', borderRadius: 8 },
});
